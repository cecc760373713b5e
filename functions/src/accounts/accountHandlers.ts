import type { accountOperations } from '@clubform/domain/operations/accountOperations';
import { redeemSignInCode } from '../auth/redeemSignInCode';
import { requestSignInCode } from '../auth/requestSignInCode';
import { verifyEmail } from '../auth/verifyEmail';
import type { OperationHandlers } from '../core/operationHandler';
import { detachDevice } from '../notifications/detachDevice';
import { createProfile } from './createProfile';
import { deleteAccount } from './deleteAccount';

export const accountHandlers: OperationHandlers<typeof accountOperations> = {
  requestSignInCode,
  redeemSignInCode,
  verifyEmail,
  createProfile,
  deleteAccount,
  detachDevice,
};
