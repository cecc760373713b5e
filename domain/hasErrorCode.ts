/** true when error has the given code, such as a Node.js errno name or a gRPC status. */
export function hasErrorCode(error: unknown, code: string | number): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
