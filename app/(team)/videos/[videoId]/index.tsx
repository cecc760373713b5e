export { VideoDetailScreen as default } from '@/components/video-detail/VideoDetailScreen';
