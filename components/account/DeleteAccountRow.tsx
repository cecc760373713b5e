import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function DeleteAccountRow({
  onPress = () => router.push('/account/delete'),
}: {
  onPress?(): void;
}): ReactElement {
  return <ListRow icon={Trash2} label="Delete account" isDestructive onPress={onPress} />;
}
