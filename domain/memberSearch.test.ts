import { expect, it } from 'vitest';
import { searchMembers } from './memberSearch';

const members = [
  { display_name: 'Zoë Adams', role: 'player', position: 'Guard' },
  { display_name: '田中 純', role: 'player', position: null },
  { display_name: 'Ana Ruiz', role: 'player', position: null },
  { display_name: 'Omar Haddad', role: 'coach', position: null },
];

const searchNames = (text) => searchMembers(members, text).map((member) => member.display_name);

it('orders coaches first, then by name', () => {
  expect(searchNames('')).toEqual(['Omar Haddad', 'Ana Ruiz', 'Zoë Adams', '田中 純']);
});

it.each([
  [' ZOE ', 'Zoë Adams'],
  ['guard', 'Zoë Adams'],
  ['田中純', '田中 純'],
])('matches "%s" to %s', (text, expectedName) => {
  expect(searchNames(text)).toEqual([expectedName]);
});
