import type { OperationDefinitions } from './definition';

export const moderationOperations = {} satisfies OperationDefinitions;
