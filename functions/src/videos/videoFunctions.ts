import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';

export function createVideoFunctions(getContext: GetContext): CloudFunctions {
  return {};
}
