import type { OperationDefinitions } from './definition';

export const messageOperations = {} satisfies OperationDefinitions;
