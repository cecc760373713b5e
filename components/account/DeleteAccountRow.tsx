import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function DeleteAccountRow({
  onPress = () => router.push('/account/delete'),
}: {
  onPress?(): void;
}): ReactElement {
  return <ListRow icon={Trash} label="Delete account" isDestructive onPress={onPress} />;
}
