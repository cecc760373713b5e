import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';

export function createTimelineFunctions(getContext: GetContext): CloudFunctions {
  return {};
}
