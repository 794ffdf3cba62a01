export { BlogListScreen as default } from '../../features/blog/BlogListScreen';
