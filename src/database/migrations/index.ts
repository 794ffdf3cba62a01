import { CREATE_LINK_CHECKS } from './001-createLinkChecks';
import { CREATE_SETTINGS } from './002-createSettings';
import { CREATE_QR_CODES } from './003-createQrCodes';
import { CREATE_BLOG_POSTS } from './004-createBlogPosts';

/** Append only: phones have already applied the released entries. */
export const MIGRATIONS = [CREATE_LINK_CHECKS, CREATE_SETTINGS, CREATE_QR_CODES, CREATE_BLOG_POSTS];
