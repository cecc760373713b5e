import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';

export function createNotificationFunctions(getContext: GetContext): CloudFunctions {
  return {};
}
