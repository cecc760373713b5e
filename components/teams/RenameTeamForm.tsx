import { teamNameSchema } from '@clubform/domain/documents/team';
import { MAX_TEAM_NAME_LENGTH } from '@clubform/domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useOperation } from '@/hooks/queries/useOperation';
import { useTeamSession } from '@/hooks/session/useSession';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';

export function RenameTeamForm({ onSaved }: { onSaved(): void }): ReactElement {
  const { team } = useTeamSession();
  const rename = useOperation('renameTeam', { onSuccess: () => onSaved() });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: teamNameSchema })),
    defaultValues: { name: team.name },
  });
  useUnsavedChanges(formState.isDirty);
  const submitForm = handleSubmit(({ name }) => rename.mutate({ teamId: team.id, name }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        characterLimit={MAX_TEAM_NAME_LENGTH}
      />
      <SubmitButton label="Save" mutation={rename} onPress={() => submitForm()} />
    </>
  );
}
