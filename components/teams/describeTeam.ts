import type { Team } from '@clubform/domain/documents/team';
import { SPORTS } from '@clubform/domain/sports';

/** "Basketball · 14 members" */
export function describeTeam({ sport, member_count }: Team): string {
  return `${SPORTS[sport].name} · ${member_count} ${member_count === 1 ? 'member' : 'members'}`;
}
