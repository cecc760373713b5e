export { CommunityRulesScreen as default } from '@/components/account/CommunityRulesScreen';
