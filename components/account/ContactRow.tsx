import * as Clipboard from 'expo-clipboard';
import { openURL } from 'expo-linking';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showToast } from '@/stores/toastStore';

/** openURL rejects on a phone without a mail app. */
async function openMailApp(address: string): Promise<void> {
  try {
    await openURL(`mailto:${address}`);
  } catch {
    await Clipboard.setStringAsync(address);
    showToast('Email address copied.');
  }
}

export function ContactRow(): ReactElement {
  const { contactEmail } = useServices();
  return (
    <ListRow
      icon={LifeBuoy}
      label="Contact us"
      description={contactEmail}
      onPress={() => openMailApp(contactEmail).catch(showErrorToast)}
    />
  );
}
