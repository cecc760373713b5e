import type { OperationInput } from '@clubform/domain/operations/operations';
import type { BackendContext } from '../core/backendContext';
import type { PublicCaller } from '../core/operationHandler';

export async function detachDevice(
  { db }: BackendContext,
  _caller: PublicCaller,
  { deviceId }: OperationInput<'detachDevice'>,
): Promise<null> {
  await db.doc(`devices/${deviceId}`).delete();
  return null;
}
