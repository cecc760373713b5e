import { newPasswordSchema } from '@clubform/domain/credentials';
import { getErrorCode } from '@clubform/domain/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PasswordField } from '@/components/auth/PasswordField';
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { setPassword } from '@/services/account/authentication';
import { dismissInvalidatedPassword } from '@/stores/accountStore';
import { showToast } from '@/stores/toastStore';

export function NewPasswordForm({ onSaved }: { onSaved(): void }): ReactElement {
  const services = useServices();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(z.object({ password: newPasswordSchema })),
    defaultValues: { password: '' },
  });

  async function savePassword(): Promise<void> {
    await setPassword(services, getValues('password'));
    dismissInvalidatedPassword();
    showToast('Password saved.');
    onSaved();
  }

  const save = useMutation({ mutationFn: savePassword });
  const submitForm = handleSubmit(() => {
    if (!save.isPending) save.mutate();
  });

  if (getErrorCode(save.error) === 'recent_sign_in_required') {
    return (
      <>
        <Text tone="muted">Confirm it's you to save the new password.</Text>
        <ReauthenticationForm submitLabel="Save password" onAuthenticated={savePassword} />
      </>
    );
  }
  return (
    <>
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label="Save password" mutation={save} onPress={() => submitForm()} />
    </>
  );
}
