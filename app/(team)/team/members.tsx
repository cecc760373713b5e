export { MembersScreen as default } from '@/components/teams/MembersScreen';
