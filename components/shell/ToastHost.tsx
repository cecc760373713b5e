import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import { hideToast, useToastStore } from '@/stores/toastStore';

const TOAST_DURATION_MS = 3500;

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
    <View className="pointer-events-none absolute inset-x-5 items-center" style={{ top: top + 12 }}>
      <View className="flex-row items-center gap-2 rounded-2xl border border-border bg-raised px-4 py-3">
        <Icon
          as={toast.tone === 'success' ? CircleCheck : CircleAlert}
          tone={toast.tone}
          size={18}
        />
        <Text role="status" variant="label" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
