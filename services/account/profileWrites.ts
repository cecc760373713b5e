import type { Member } from '@clubform/domain/documents/team';
import { doc, updateDoc, writeBatch, type Firestore } from 'firebase/firestore';
import { runOnline } from '../runOnline';

/** The name applies to every team and the position to member's. An empty position clears it. */
export function saveProfile(
  db: Firestore,
  member: Member,
  { displayName, position }: { displayName: string; position: string },
): Promise<void> {
  return runOnline(() =>
    writeBatch(db)
      .update(doc(db, `users/${member.user_id}`), { display_name: displayName })
      .update(doc(db, `teams/${member.team_id}/members/${member.user_id}`), {
        position: position || null,
      })
      .commit(),
  );
}

export function saveAvatar(db: Firestore, userId: string, avatarKey: string | null): Promise<void> {
  return runOnline(() => updateDoc(doc(db, `users/${userId}`), { avatar_key: avatarKey }));
}
