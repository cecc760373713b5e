import { capitalize } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useMember } from '@/hooks/members/useMember';
import { useUser } from '@/hooks/session/useSession';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

export interface ContentMenuState {
  sheet: 'actions' | 'deletion' | 'report' | 'block';
  id: string;
  authorId: string;
}

interface ContentMenuProps<State> {
  type: 'post' | 'comment';
  state: State;
  onChange(state: ContentMenuState | null): void;
  deletionMessage: string;
  onDelete(id: string): Promise<void>;
  onEdit?(id: string): void;
}

function OpenContentMenu({
  type,
  state,
  onChange,
  deletionMessage,
  onDelete,
  onEdit,
}: ContentMenuProps<ContentMenuState>): ReactElement {
  const { sheet, id, authorId } = state;
  const user = useUser();
  const author = useMember(authorId);
  const closeSheet = (): void => onChange(null);
  const openSheet = (nextSheet: typeof sheet): void => onChange({ ...state, sheet: nextSheet });

  const authorItems = [
    onEdit !== undefined && { label: `Edit ${type}`, icon: Pencil, onPress: () => onEdit(id) },
    {
      label: `Delete ${type}`,
      icon: Trash,
      isDestructive: true,
      onPress: () => openSheet('deletion'),
    },
  ];
  const blockVerb = user.blocked_user_ids.includes(authorId) ? 'Unblock' : 'Block';
  const readerItems = [
    { label: `Report ${type}`, icon: Flag, onPress: () => openSheet('report') },
    { label: `${blockVerb} ${author.displayName}`, icon: Ban, onPress: () => openSheet('block') },
  ];

  return (
    <>
      <MenuSheet
        isOpen={sheet === 'actions'}
        title={`${capitalize(type)} options`}
        items={authorId === user.id ? authorItems : readerItems}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheet === 'deletion'}
        title={`Delete this ${type}?`}
        message={deletionMessage}
        confirmLabel="Delete"
        onConfirm={() => onDelete(id)}
        onClose={closeSheet}
      />
      <ReportSheet content={sheet === 'report' ? { type, id } : null} onClose={closeSheet} />
      <BlockSheet userId={sheet === 'block' ? authorId : null} onClose={closeSheet} />
    </>
  );
}

/**
 * Edit and Delete for the author; Report and Block for others. A list renders one, outside its
 * rows, because deleting or blocking removes the row before the server has answered.
 */
export function ContentMenu({
  state,
  ...props
}: ContentMenuProps<ContentMenuState | null>): ReactElement | null {
  return state && <OpenContentMenu state={state} {...props} />;
}
