import { deburr } from 'es-toolkit';
import type { Member } from './documents/team';

// localeCompare can construct a collator for every comparison.
const NAME_COLLATOR = new Intl.Collator();

function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKC')).toLowerCase().replace(/\s/g, '');
}

/** Coaches first, then by name. */
export function compareMembers(first: Member, second: Member): number {
  if (first.role !== second.role) return first.role === 'coach' ? -1 : 1;
  return NAME_COLLATOR.compare(first.display_name, second.display_name);
}

/** The members whose name or position contains searchText: coaches first, then by name. */
export function searchMembers(members: Member[], searchText: string): Member[] {
  const term = normalizeSearchText(searchText);
  return members
    .filter((member) =>
      [member.display_name, member.position ?? ''].some((text) =>
        normalizeSearchText(text).includes(term),
      ),
    )
    .sort(compareMembers);
}
