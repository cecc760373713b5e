export { EditPostScreen as default } from '@/components/timeline/EditPostScreen';
