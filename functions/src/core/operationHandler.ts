import type { OperationDefinitions } from '@clubform/domain/operations/definition';
import type { z } from 'zod';
import type { BackendContext } from './backendContext';

export interface PublicCaller {
  ipAddress: string;
}

export interface Caller extends PublicCaller {
  userId: string;
  /** When the user last entered a password or code. */
  authTimeMs: number;
}

/** One handler per operation. input has passed the operation's schema. */
export type OperationHandlers<Definitions extends OperationDefinitions> = {
  [Name in keyof Definitions]: (
    context: BackendContext,
    caller: Definitions[Name] extends { isPublic: true } ? PublicCaller : Caller,
    input: z.output<Definitions[Name]['input']>,
  ) => Promise<z.input<Definitions[Name]['output']>>;
};
