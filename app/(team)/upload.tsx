export { UploadScreen as default } from '@/components/upload/UploadScreen';
