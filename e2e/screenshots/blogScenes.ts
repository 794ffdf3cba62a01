import type { Scenes } from './scene';

export const BLOG_SCENES: Scenes = {};
