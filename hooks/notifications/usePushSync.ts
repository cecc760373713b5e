import type { User } from '@clubform/domain/documents/user';
import { useDeviceRegistration } from './useDeviceRegistration';
import { usePushPermissionSync } from './usePushPermission';
import { usePushRouting } from './usePushRouting';

/** Everything that push needs while the app runs. The app shell calls it once. */
export function usePushSync(user: User | null): void {
  usePushPermissionSync();
  useDeviceRegistration(user?.id ?? null);
  usePushRouting(user);
}
