export { JoinScreen as default } from '@/components/teams/JoinScreen';
