import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';

export function createGrowthFunctions(getContext: GetContext): CloudFunctions {
  return {};
}
