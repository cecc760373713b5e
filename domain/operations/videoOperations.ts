import type { OperationDefinitions } from './definition';

export const videoOperations = {} satisfies OperationDefinitions;
