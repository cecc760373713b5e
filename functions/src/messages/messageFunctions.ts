import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';

export function createMessageFunctions(getContext: GetContext): CloudFunctions {
  return {};
}
