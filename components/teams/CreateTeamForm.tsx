import { teamNameSchema } from '@clubform/domain/documents/team';
import { MAX_TEAM_NAME_LENGTH } from '@clubform/domain/limits';
import { SPORTS, sportSchema } from '@clubform/domain/sports';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { FieldMessage } from '@/components/ui/TextField';
import { useOperation } from '@/hooks/queries/useOperation';
import type { CreatedTeam } from './TeamCreatedPanel';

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
      <View className="gap-0.5">
        <Text variant="caption" tone="muted">
          Sport
        </Text>
        <View role="radiogroup" aria-label="Sport" className="flex-row flex-wrap gap-x-2">
          {sportSchema.options.map((sport) => (
            <Chip
              key={sport}
              role="radio"
              label={SPORTS[sport].name}
              isSelected={sport === field.value}
              onPress={() => field.onChange(sport)}
            />
          ))}
        </View>
        <FieldMessage error={fieldState.error?.message} />
      </View>
      <SubmitButton label="Create team" mutation={creation} onPress={() => submitForm()} />
    </>
  );
}
