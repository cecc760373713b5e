import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';

export function createAccountFunctions(getContext: GetContext): CloudFunctions {
  return {};
}
