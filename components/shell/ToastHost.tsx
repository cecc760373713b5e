import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import { hideToast, useToastStore } from '@/stores/toastStore';

const TOAST_DURATION_MS = 3500;
const ICONS = { success: CircleCheck, danger: CircleAlert, muted: Info };

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-3" style={{ top: top + 6 }}>
      <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border border-border bg-raised px-4 py-3">
        <Icon as={ICONS[toast.tone]} tone={toast.tone} size={18} />
        <Text role="status" variant="label" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
