import type { ContentReference, Report } from '@clubform/domain/documents/report';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import type { Resolution } from './ReportCard';

const REMOVAL_MESSAGES: Record<ContentReference['type'], string> = {
  post: 'The post, its comments and its reactions will be deleted for everyone. An attached clip stays in Videos.',
  comment: 'The comment will be deleted for everyone.',
  video: 'The clip, its analysis and its comments will be deleted for everyone.',
  message: 'The message will be deleted for both people in the conversation.',
};

export interface PendingResolution {
  report: Report;
  resolution: Resolution;
}

export function ResolutionSheet({
  report,
  resolution,
  onClose,
}: PendingResolution & { onClose(): void }): ReactElement {
  const { callOperation } = useServices();
  const { type } = report.content;
  const isRemoval = resolution === 'removed';

  async function resolveReport(): Promise<void> {
    await callOperation('resolveReport', { reportId: report.id, resolution });
    showToast(isRemoval ? `The ${type} was removed.` : 'Report dismissed.');
  }

  return (
    <ConfirmSheet
      isOpen
      title={isRemoval ? `Remove this ${type}?` : 'Dismiss this report?'}
      message={
        isRemoval
          ? `${REMOVAL_MESSAGES[type]} This can't be undone.`
          : `The ${type} stays where it is, and the report moves to Closed.`
      }
      confirmLabel={isRemoval ? `Remove ${type}` : 'Dismiss report'}
      isDestructive={isRemoval}
      onConfirm={resolveReport}
      onClose={onClose}
    />
  );
}
