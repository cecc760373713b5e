import type { Team } from '@clubform/domain/documents/team';
import { formatCount } from '@clubform/domain/plural';
import { SPORTS } from '@clubform/domain/sports';

/** "Basketball · 14 members" */
export function describeTeam({ sport, member_count }: Team): string {
  const memberCount = formatCount(member_count, 'member').replace(' ', '\u00A0');
  return `${SPORTS[sport].name} · ${memberCount}`;
}
