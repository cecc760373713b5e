import {
  operations,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@clubform/domain/operations/operations';
import { httpsCallable, type Functions } from 'firebase/functions';
import { runOnline } from './runOnline';

/** Calls a backend operation. Rejects only with an AppError. */
export type CallOperation = <Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
) => Promise<OperationOutput<Name>>;

// Just above the callable function's own 60 s timeout.
const OPERATION_TIMEOUT_MS = 65_000;

export function createCallOperation(functions: Functions): CallOperation {
  const callApi = httpsCallable(functions, 'api');
  return <Name extends OperationName>(name: Name, input: OperationInput<Name>) =>
    runOnline(async () => {
      const response = await callApi({ name, input });
      // TypeScript widens operations[name].output to the union of all output schemas.
      return operations[name].output.parse(response.data) as OperationOutput<Name>;
    }, OPERATION_TIMEOUT_MS);
}
