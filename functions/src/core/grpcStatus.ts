import type { GrpcStatus } from 'firebase-admin/firestore';

/** true when error is a failed Firestore request with the given status. */
export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === status;
}
