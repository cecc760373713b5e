import type { OperationDefinitions } from './definition';

export const teamOperations = {} satisfies OperationDefinitions;
