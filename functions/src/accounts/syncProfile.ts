import { userSchema } from '@clubform/domain/documents/user';
import type { z } from 'zod';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import { getMemberReference } from '../core/membership';
import { deleteMedia } from '../media/deleteMedia';

export const profileSchema = userSchema.pick({
  id: true,
  display_name: true,
  avatar_key: true,
  team_ids: true,
});
type Profile = z.infer<typeof profileSchema>;

/**
 * Copies a changed name or avatar to the user's memberships and deletes a replaced avatar.
 * Events can arrive out of order, so the copy comes from the stored user and not from after.
 */
export async function syncProfile(
  context: BackendContext,
  before: Profile,
  after: Profile,
): Promise<void> {
  if (before.display_name === after.display_name && before.avatar_key === after.avatar_key) return;

  const { db } = context;
  const currentAvatarKey = await db.runTransaction(async (transaction) => {
    const user = await findDocument(db.doc(`users/${after.id}`), profileSchema, transaction);
    if (!user) return null;
    const { display_name, avatar_key } = user;
    for (const teamId of user.team_ids) {
      transaction.update(getMemberReference(db, teamId, user.id), { display_name, avatar_key });
    }
    return avatar_key;
  });

  if (before.avatar_key !== null && before.avatar_key !== currentAvatarKey) {
    await deleteMedia(context, before.avatar_key);
  }
}
