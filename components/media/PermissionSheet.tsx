import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/stores/toastStore';

interface PermissionSheetProps extends Omit<SheetProps, 'children'> {
  /** Why the app needs the permission. */
  explanation: string;
  onRetry?(): void;
}

/** Explains a denied permission and opens the system settings, where it can be granted. */
export function PermissionSheet({
  explanation,
  onRetry,
  ...sheetProps
}: PermissionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text tone="muted">{explanation}</Text>
      <View className="gap-2">
        <Button
          label="Open settings"
          icon={Settings}
          onPress={() => void Linking.openSettings().catch(showErrorToast)}
        />
        {onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
      </View>
    </Sheet>
  );
}
