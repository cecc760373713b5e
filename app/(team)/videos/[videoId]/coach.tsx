export { CoachScreen as default } from '@/components/ai-coach/CoachScreen';
