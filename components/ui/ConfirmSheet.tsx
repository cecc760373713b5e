import type { ReactElement } from 'react';
import { Confirmation, type ConfirmationProps } from './Confirmation';
import { Sheet, type SheetProps } from './Sheet';

type ConfirmSheetProps = Omit<SheetProps, 'children'> &
  Omit<ConfirmationProps, 'onConfirmed' | 'onCancel'>;

/** Closes when onConfirm resolves. */
export function ConfirmSheet({
  isOpen,
  title,
  onClose,
  ...props
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Confirmation {...props} onConfirmed={onClose} onCancel={onClose} />
    </Sheet>
  );
}
