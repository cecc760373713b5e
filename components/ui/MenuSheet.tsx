import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  /** false entries are left out. */
  items: (MenuItem | false)[];
}

/** A list of actions. Choosing one calls onClose, then its onPress. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {compact(items).map(({ onPress, ...item }) => (
          <ListRow
            key={item.label}
            {...item}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
