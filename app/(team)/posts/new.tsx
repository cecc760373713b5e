export { NewPostScreen as default } from '@/components/timeline/NewPostScreen';
