import type { OperationDefinitions } from './definition';

export const mediaOperations = {} satisfies OperationDefinitions;
