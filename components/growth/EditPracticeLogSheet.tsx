import { formatPracticeDate } from '@clubform/domain/dates';
import type { PracticeLog } from '@clubform/domain/documents/practiceLog';
import { formatCount } from '@clubform/domain/plural';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';
import { deletePracticeLog } from '@/services/growth/practiceLogWrites';
import { PracticeLogForm } from './PracticeLogForm';

interface EditPracticeLogSheetProps {
  log: PracticeLog;
  onClose(): void;
}

export function EditPracticeLogSheet({ log, onClose }: EditPracticeLogSheetProps): ReactElement {
  const { db } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);
  const description = `${formatPracticeDate(log.practiced_on)}, ${formatCount(log.minutes, 'minute')}`;
  return (
    <>
      <Sheet isOpen={!isDeleting} title="Edit practice" onClose={onClose}>
        <PracticeLogForm log={log} onSaved={onClose} />
        <Button label="Delete" variant="danger" onPress={() => setIsDeleting(true)} />
      </Sheet>
      <ConfirmSheet
        isOpen={isDeleting}
        title="Delete this practice?"
        message={`${description}. It will no longer count toward your total or your streak.`}
        confirmLabel="Delete practice"
        onConfirm={() => deletePracticeLog(db, log.id)}
        onClose={onClose}
      />
    </>
  );
}
