import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { setThemePreference, useThemeStore } from '@/stores/themeStore';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function AppearanceRow(): ReactElement {
  const preference = useThemeStore((state) => state.preference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Moon}
        label="Appearance"
        value={THEME_OPTIONS.find((option) => option.value === preference)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Appearance" onClose={() => setIsSheetOpen(false)}>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preference}
          onChange={setThemePreference}
        />
        <Text variant="caption" tone="muted">
          System follows your phone's light or dark setting.
        </Text>
      </Sheet>
    </>
  );
}
