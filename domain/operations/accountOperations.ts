import type { OperationDefinitions } from './definition';

export const accountOperations = {} satisfies OperationDefinitions;
