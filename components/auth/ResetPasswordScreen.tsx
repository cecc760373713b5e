import { emailSchema } from '@clubform/domain/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Header';
import { Headline } from '@/components/ui/Headline';
import { FormContent, Screen, ScrollContent } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useServices } from '@/hooks/useServices';
import { requestPasswordReset } from '@/services/account/authentication';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { returnToSignIn } from './returnToSignIn';

export function ResetPasswordScreen(): ReactElement {
  const services = useServices();
  const params = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: params.email ?? '' },
  });
  const request = useMutation({
    mutationFn: (email: string) => requestPasswordReset(services, email),
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email);
  });

  return (
    <Screen>
      <StackHeader title="" onBack={returnToSignIn} />
      {request.isSuccess ? (
        <ScrollContent className="px-0">
          <EmptyState
            icon={MailCheck}
            title="Check your email"
            description={`If ${request.variables} has an account, a link to choose a new password is on its way. Look in spam too.`}
          >
            <Button label="Back to sign in" size="pill" onPress={returnToSignIn} />
            <Button label="Use another email" variant="ghost" size="pill" onPress={request.reset} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FormContent>
          <Headline
            title="Forgot your"
            accentTitle="password?"
            description="We'll email you a link to choose a new one."
          />
          <FormTextField
            {...EMAIL_FIELD_PROPS}
            control={control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          <SubmitButton label="Send reset link" mutation={request} onPress={() => submitForm()} />
        </FormContent>
      )}
    </Screen>
  );
}
