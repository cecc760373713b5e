export { PostDetailScreen as default } from '@/components/timeline/PostDetailScreen';
