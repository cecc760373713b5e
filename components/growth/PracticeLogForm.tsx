import { formatCalendarDate } from '@clubform/domain/dates';
import { practiceEntrySchema, type PracticeLog } from '@clubform/domain/documents/practiceLog';
import { MAX_PRACTICE_NOTE_LENGTH } from '@clubform/domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { useSavePracticeLog } from '@/hooks/growth/useSavePracticeLog';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';

const QUICK_MINUTES = ['30', '45', '60', '90', '120'];

interface PracticeLogFormProps {
  /** The log to edit; omit for a new one. */
  log?: PracticeLog;
  onSaved(): void;
}

export function PracticeLogForm({ log, onSaved }: PracticeLogFormProps): ReactElement {
  const saving = useSavePracticeLog(log?.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(practiceEntrySchema),
    defaultValues: {
      practiced_on: log?.practiced_on ?? formatCalendarDate(new Date()),
      minutes: String(log?.minutes ?? ''),
      note: log?.note ?? '',
    },
  });
  useUnsavedChanges(formState.isDirty);
  const date = useController({ control, name: 'practiced_on' });
  const minutes = useController({ control, name: 'minutes' });
  const save = handleSubmit((entry) => saving.mutate(entry, { onSuccess: onSaved }));

  return (
    <>
      <DateField
        label="Date"
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
      <View className="gap-1">
        <FormTextField
          control={control}
          name="minutes"
          label="Minutes"
          placeholder="1 to 600"
          inputMode="numeric"
        />
        <View className="flex-row flex-wrap gap-x-2">
          {QUICK_MINUTES.map((value) => (
            <Chip
              key={value}
              label={value}
              aria-label={`${value} min`}
              isSelected={minutes.field.value === value}
              onPress={() => minutes.field.onChange(value)}
            />
          ))}
        </View>
      </View>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What did you work on?"
        multiline
        className="min-h-20"
        characterLimit={MAX_PRACTICE_NOTE_LENGTH}
      />
      <ErrorNotice error={saving.error} />
      <Button label="Save" isLoading={saving.isPending} onPress={() => save()} />
    </>
  );
}
