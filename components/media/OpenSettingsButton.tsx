import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/stores/toastStore';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton({ size }: { size?: 'large' | 'pill' }): ReactElement {
  return (
    <Button
      label="Open settings"
      icon={Settings}
      size={size}
      onPress={() => void Linking.openSettings().catch(showErrorToast)}
    />
  );
}
