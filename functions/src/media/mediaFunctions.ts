import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';

export function createMediaFunctions(getContext: GetContext): CloudFunctions {
  return {};
}
