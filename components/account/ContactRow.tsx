import { openURL } from 'expo-linking';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { copyText } from '@/components/ui/copyText';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';

/** openURL rejects on a phone without a mail app. */
function openMailApp(address: string): void {
  openURL(`mailto:${address}`).catch(() => copyText(address, 'Email address copied.'));
}

export function ContactRow(): ReactElement {
  const { contactEmail } = useServices();
  return (
    <ListRow
      icon={LifeBuoy}
      label="Contact us"
      description={contactEmail}
      onPress={() => openMailApp(contactEmail)}
    />
  );
}
