import type { z } from 'zod';

/** The request and response schemas of one backend operation. */
export interface OperationDefinition {
  input: z.ZodType;
  output: z.ZodType;
  /** true when a signed-out caller may use the operation. */
  isPublic?: true;
}

export type OperationDefinitions = Record<string, OperationDefinition>;
