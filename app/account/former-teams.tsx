export { FormerTeamsScreen as default } from '@/components/teams/FormerTeamsScreen';
