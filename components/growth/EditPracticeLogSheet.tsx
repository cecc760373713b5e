import { formatPracticeDate } from '@clubform/domain/dates';
import type { PracticeLog } from '@clubform/domain/documents/practiceLog';
import { formatCount } from '@clubform/domain/plural';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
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
    <Sheet isOpen title={isDeleting ? 'Delete this practice?' : 'Edit practice'} onClose={onClose}>
      {/* The form stays mounted, so that cancelling the deletion keeps its edits. */}
      <View className="gap-4" style={isDeleting && { display: 'none' }}>
        <PracticeLogForm log={log} onSaved={onClose} />
        <Button label="Delete" variant="danger" onPress={() => setIsDeleting(true)} />
      </View>
      {isDeleting && (
        <Confirmation
          message={`${description}. It will no longer count toward your total or your streak.`}
          confirmLabel="Delete practice"
          onConfirm={() => deletePracticeLog(db, log.id)}
          onConfirmed={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
