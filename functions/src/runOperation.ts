import { AppError } from '@clubform/domain/errors';
import type { OperationDefinition } from '@clubform/domain/operations/definition';
import { operations, type OperationName } from '@clubform/domain/operations/operations';
import { z } from 'zod';
import { accountHandlers } from './accounts/accountHandlers';
import { coachHandlers } from './ai-coach/coachHandlers';
import type { BackendContext } from './core/backendContext';
import type { Caller, OperationHandlers, PublicCaller } from './core/operationHandler';
import { mediaHandlers } from './media/mediaHandlers';
import { messageHandlers } from './messages/messageHandlers';
import { moderationHandlers } from './moderation/moderationHandlers';
import { teamHandlers } from './teams/teamHandlers';
import { videoHandlers } from './videos/videoHandlers';

const handlers: OperationHandlers<typeof operations> = {
  ...accountHandlers,
  ...teamHandlers,
  ...mediaHandlers,
  ...videoHandlers,
  ...moderationHandlers,
  ...coachHandlers,
  ...messageHandlers,
};

type Handler = (context: BackendContext, caller: PublicCaller, input: unknown) => Promise<unknown>;

const requestSchema = z.object({
  name: z.custom<OperationName>(
    (name) => typeof name === 'string' && Object.hasOwn(operations, name),
    'name is not a known operation',
  ),
  input: z.unknown(),
});

function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new AppError('invalid_input', z.prettifyError(result.error));
  return result.data;
}

/** Authenticates and validates request, then runs the handler of the operation that it names. */
export async function runOperation(
  context: BackendContext,
  caller: Caller | PublicCaller,
  request: unknown,
): Promise<unknown> {
  const { name, input } = parseInput(requestSchema, request);
  const definition: OperationDefinition = operations[name];
  if (!definition.isPublic && !('userId' in caller)) {
    throw new AppError('unauthenticated', `operation ${name} requires a signed-in caller`);
  }
  // TypeScript cannot relate handlers[name] to operations[name]; both were checked above.
  const handler = handlers[name] as Handler;
  return handler(context, caller, parseInput(definition.input, input));
}
