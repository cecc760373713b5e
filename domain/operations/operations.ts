import type { z } from 'zod';
import { accountOperations } from './accountOperations';
import { coachOperations } from './coachOperations';
import { mediaOperations } from './mediaOperations';
import { messageOperations } from './messageOperations';
import { moderationOperations } from './moderationOperations';
import { teamOperations } from './teamOperations';
import { videoOperations } from './videoOperations';

/** Everything that the app can ask of the backend's callable function. */
export const operations = {
  ...accountOperations,
  ...teamOperations,
  ...mediaOperations,
  ...videoOperations,
  ...moderationOperations,
  ...coachOperations,
  ...messageOperations,
};

export type OperationName = keyof typeof operations;
export type OperationInput<Name extends OperationName> = z.input<
  (typeof operations)[Name]['input']
>;
export type OperationOutput<Name extends OperationName> = z.output<
  (typeof operations)[Name]['output']
>;
