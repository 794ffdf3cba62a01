export { BlogPostScreen as default } from '../../features/blog/BlogPostScreen';
