import { MOVEMENT_IDS } from '@clubform/domain/movements';
import { uniq } from 'es-toolkit';
import { listCheckpointGuides } from '../../analysis/movements/checkpointGuides';

/** Each fault as an athlete would report it, such as "my knees caved in": technique, not injury. */
export function listFaultStatements(): string[] {
  const observations = MOVEMENT_IDS.flatMap(listCheckpointGuides).flatMap(({ tooLow, tooHigh }) =>
    [tooLow, tooHigh].flatMap((fault) => fault?.observation ?? []),
  );
  return uniq(observations).map((text) =>
    text.replace(/\byour\b/gi, 'my').replace(/\byou\b/gi, 'i'),
  );
}
