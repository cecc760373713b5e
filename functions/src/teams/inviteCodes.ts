import { randomInt } from 'node:crypto';
import { teamInviteSchema, type TeamInvite } from '@clubform/domain/documents/team';
import { AppError } from '@clubform/domain/errors';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  isInviteExpired,
} from '@clubform/domain/inviteCode';
import type {
  DocumentReference,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { findDocument } from '../core/documents';

// team_invites/{teamId} holds a team's code for its coaches. invite_codes/{code} is the index
// from code to team, and its id makes each code unique.

/** A Transaction or a WriteBatch. */
interface DocumentWriter {
  create(reference: DocumentReference, data: object): unknown;
  set(reference: DocumentReference, data: object): unknown;
}

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export function findTeamInvite(
  db: Firestore,
  teamId: string,
  transaction?: Transaction,
): Promise<TeamInvite | null> {
  return findDocument(db.doc(`team_invites/${teamId}`), teamInviteSchema, transaction);
}

/** The commit fails if another team holds code, which is one of 32^8. */
export function writeInviteCode(
  db: Firestore,
  writer: DocumentWriter,
  teamId: string,
  code: string,
  expiresAt: Timestamp | null,
): void {
  writer.create(db.doc(`invite_codes/${code}`), { team_id: teamId });
  writer.set(db.doc(`team_invites/${teamId}`), {
    team_id: teamId,
    invite_code: code,
    code_expires_at: expiresAt,
  });
}

/** Returns the id of the team that code admits to. An expired code is the same as an unknown one. */
export async function resolveInviteCode(
  db: Firestore,
  code: string,
  transaction?: Transaction,
): Promise<string> {
  const entrySchema = teamInviteSchema.pick({ team_id: true });
  const entry = await findDocument(db.doc(`invite_codes/${code}`), entrySchema, transaction);
  const invite = entry && (await findTeamInvite(db, entry.team_id, transaction));
  if (invite?.invite_code !== code || isInviteExpired(invite.code_expires_at)) {
    throw new AppError('invite_code_not_found', 'code is unknown or expired');
  }
  return invite.team_id;
}
