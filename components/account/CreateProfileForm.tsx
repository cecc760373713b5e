import { displayNameSchema, roleSchema } from '@clubform/domain/documents/user';
import { MAX_DISPLAY_NAME_LENGTH } from '@clubform/domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/Header';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { FieldMessage } from '@/components/ui/TextField';
import { useOperation } from '@/hooks/queries/useOperation';
import { AccountTypePicker } from './AccountTypePicker';
import { CommunityRules } from './CommunityRules';
import { RulesCheckbox } from './RulesCheckbox';

const formSchema = z.object({
  displayName: displayNameSchema,
  accountType: z.enum(roleSchema.options, 'Choose player or coach.'),
  hasAcceptedRules: z.boolean().pipe(z.literal(true, 'Agree to the rules to continue.')),
});

export function CreateProfileForm(): ReactElement {
  const creation = useOperation('createProfile');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', hasAcceptedRules: false },
  });
  const submitForm = handleSubmit((values) =>
    creation.mutate({ ...values, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        placeholder="What your team calls you"
        autoComplete="name"
        autoCapitalize="words"
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
      />
      <Controller
        control={control}
        name="accountType"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <AccountTypePicker value={value} error={error?.message} onChange={onChange} />
        )}
      />
      <SectionHeading title="Community rules" />
      <CommunityRules />
      <Controller
        control={control}
        name="hasAcceptedRules"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <RulesCheckbox value={value} error={error?.message} onChange={onChange} />
        )}
      />
      {formState.errors.accountType && (
        <FieldMessage error="Scroll up and choose player or coach." />
      )}
      <SubmitButton label="Continue" mutation={creation} onPress={() => submitForm()} />
    </>
  );
}
