export { TeamSettingsScreen as default } from '@/components/teams/TeamSettingsScreen';
