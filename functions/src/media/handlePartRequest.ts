import { AppError, type ErrorCode } from '@clubform/domain/errors';
import { PART_REFUSAL_STATUSES } from '@clubform/domain/uploads';
import { z } from 'zod';
import type { BackendContext } from '../core/backendContext';
import { storePart } from './storePart';
import { verifyUploadQuery } from './uploadUrl';

const partRequestSchema = z.object({
  method: z.literal('PUT'),
  query: z.object({ part: z.string().regex(/^\d+$/).transform(Number) }),
  rawBody: z.instanceof(Buffer),
});

export interface PartRequest {
  method: string;
  query: unknown;
  /** undefined when the request has no Content-Type. */
  rawBody?: Buffer;
}

export interface PartResponse {
  status: number;
  message?: string;
}

const statusByErrorCode: Partial<Record<ErrorCode, number>> = PART_REFUSAL_STATUSES;

async function storeRequestedPart(context: BackendContext, request: PartRequest): Promise<void> {
  const key = verifyUploadQuery(context.settings, request.query);
  if (key === null) throw new AppError('forbidden', 'the upload URL is invalid or has expired');
  const { method, query, rawBody } = request;
  const result = partRequestSchema.safeParse({ method, query, rawBody });
  if (!result.success) throw new AppError('invalid_input', z.prettifyError(result.error));
  await storePart(context, key, result.data.query.part, result.data.rawBody);
}

/** PUT <uploadUrl>&part=<index>. The URL's signature is the only credential. */
export async function handlePartRequest(
  context: BackendContext,
  request: PartRequest,
): Promise<PartResponse> {
  try {
    await storeRequestedPart(context, request);
    return { status: 204 };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { status: statusByErrorCode[error.code] ?? 500, message: error.message };
  }
}
