export { VideosScreen as default } from '@/components/videos/VideosScreen';
