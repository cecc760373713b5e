import type { OperationDefinitions } from './definition';

export const coachOperations = {} satisfies OperationDefinitions;
