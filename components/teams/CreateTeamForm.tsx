import { teamNameSchema } from '@clubform/domain/documents/team';
import { MAX_TEAM_NAME_LENGTH } from '@clubform/domain/limits';
import { SPORTS, sportSchema } from '@clubform/domain/sports';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChipRadioGroup } from '@/components/ui/ChipRadioGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useOperation } from '@/hooks/queries/useOperation';
import type { CreatedTeam } from './TeamCreatedPanel';

const SPORT_OPTIONS = sportSchema.options.map((value) => ({ value, label: SPORTS[value].name }));

const formSchema = z.object({
  name: teamNameSchema,
  sport: z.enum(sportSchema.options, 'Choose a sport.'),
});

export function CreateTeamForm({
  onCreated,
}: {
  onCreated(team: CreatedTeam): void;
}): ReactElement {
  const [requestId] = useState(() => randomUUID());
  const creation = useOperation('createTeam', {
    onSuccess: (result, { name }) => onCreated({ ...result, name }),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const { field, fieldState } = useController({ control, name: 'sport' });
  const submitForm = handleSubmit((values) => creation.mutate({ ...values, requestId }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        placeholder="School and club"
        autoCapitalize="words"
        characterLimit={MAX_TEAM_NAME_LENGTH}
      />
      <ChipRadioGroup
        label="Sport"
        options={SPORT_OPTIONS}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <SubmitButton label="Create team" mutation={creation} onPress={() => submitForm()} />
    </>
  );
}
