import { z } from 'zod';
import { emailSchema, signInCodeSchema } from '../credentials';
import { displayNameSchema, roleSchema } from '../documents/user';
import type { OperationDefinitions } from './definition';

export const accountOperations = {
  /** The response is the same whether or not the address has an account. */
  requestSignInCode: {
    isPublic: true,
    input: z.object({ email: emailSchema }),
    output: z.null(),
  },
  /** Creates the account when the address has none. */
  redeemSignInCode: {
    isPublic: true,
    input: z.object({ email: emailSchema, code: signInCodeSchema }),
    output: z.object({ customToken: z.string(), wasPasswordInvalidated: z.boolean() }),
  },
  /** Marks the caller's address as verified with a code from requestSignInCode. */
  verifyEmail: {
    input: z.object({ code: signInCodeSchema }),
    output: z.null(),
  },
  /** Has no effect when the caller already has a profile. */
  createProfile: {
    input: z.object({
      displayName: displayNameSchema,
      accountType: roleSchema,
      timeZone: z.string().max(100),
      hasAcceptedRules: z.literal(true),
    }),
    output: z.null(),
  },
  deleteAccount: {
    input: z.object({}),
    output: z.null(),
  },
  /**
   * Public so that a sign-out without a connection can finish later. deviceId is a random UUID
   * that only the device and its account know.
   */
  detachDevice: { input: z.object({ deviceId: z.uuid() }), output: z.null(), isPublic: true },
} satisfies OperationDefinitions;
