import type { ContentReference } from '@clubform/domain/documents/report';
import { MAX_REPORT_NOTE_LENGTH } from '@clubform/domain/limits';
import { moderationOperations } from '@clubform/domain/operations/moderationOperations';
import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useOperation } from '@/hooks/queries/useOperation';
import { useServices } from '@/hooks/useServices';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { ReasonPicker } from './ReasonPicker';

interface ReportSheetProps<Content> {
  content: Content;
  onClose(): void;
}

function ReportConfirmation({
  isEscalated,
  onClose,
}: {
  isEscalated: boolean;
  onClose(): void;
}): ReactElement {
  const { contactEmail } = useServices();
  const recipient = isEscalated ? 'The safeguarding contact' : 'A coach';
  return (
    <>
      <Notice
        icon={ShieldCheck}
        tone="success"
        message={`Thanks for speaking up. ${recipient} will look at it.`}
      />
      <Text tone="muted" selectable>
        If someone is in danger right now, tell an adult you trust or call your emergency number.
        You can also write to {contactEmail}.
      </Text>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </>
  );
}

function ReportForm({ content, onClose }: ReportSheetProps<ContentReference>): ReactElement {
  const report = useOperation('reportContent');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(moderationOperations.reportContent.input),
    defaultValues: { content, note: '' },
  });
  useUnsavedChanges(formState.dirtyFields.note === true && !report.isSuccess);
  const { field, fieldState } = useController({ control, name: 'reason' });

  if (report.isSuccess) return <ReportConfirmation {...report.data} onClose={onClose} />;
  return (
    <>
      <Text tone="muted">
        {content.type === 'message'
          ? "This one message goes to the safeguarding contact and your team's coaches."
          : "This goes to your team's coaches. If it's about a coach, it goes to the safeguarding contact too."}{' '}
        The person you report never sees it.
      </Text>
      <ReasonPicker
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="note"
        label="Anything to add? (optional)"
        characterLimit={MAX_REPORT_NOTE_LENGTH}
        multiline
        className="min-h-16"
      />
      <SubmitButton
        label="Send report"
        mutation={report}
        onPress={handleSubmit((input) => report.mutate(input))}
      />
    </>
  );
}

/** Reports a post, comment, video or message. null closes the sheet. */
export function ReportSheet({
  content,
  onClose,
}: ReportSheetProps<ContentReference | null>): ReactElement | null {
  if (content === null) return null;
  return (
    <Sheet isOpen title={`Report ${content.type}`} onClose={onClose}>
      <ReportForm content={content} onClose={onClose} />
    </Sheet>
  );
}
