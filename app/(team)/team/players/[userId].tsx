export { PlayerGrowthScreen as default } from '@/components/growth/PlayerGrowthScreen';
