export { GrowthScreen as default } from '@/components/growth/GrowthScreen';
