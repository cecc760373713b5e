export { NewMessageScreen as default } from '@/components/messages/NewMessageScreen';
