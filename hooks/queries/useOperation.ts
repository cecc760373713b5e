import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from '@clubform/domain/operations/operations';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useServices } from '../useServices';

/** A backend operation as a mutation: mutate(input), isPending and error. */
export function useOperation<Name extends OperationName>(
  name: Name,
  options?: UseMutationOptions<OperationOutput<Name>, Error, OperationInput<Name>>,
): UseMutationResult<OperationOutput<Name>, Error, OperationInput<Name>> {
  const { callOperation } = useServices();
  return useMutation({ ...options, mutationFn: (input) => callOperation(name, input) });
}
