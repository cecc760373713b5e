import { positionSchema } from '@clubform/domain/documents/team';
import { displayNameSchema } from '@clubform/domain/documents/user';
import { MAX_DISPLAY_NAME_LENGTH, MAX_POSITION_LENGTH } from '@clubform/domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useTeamSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { saveProfile } from '@/services/account/profileWrites';
import { AvatarEditor } from './AvatarEditor';

const formSchema = z.object({ displayName: displayNameSchema, position: positionSchema });

function EditProfileForm({ onSaved }: { onSaved(): void }): ReactElement {
  const { db } = useServices();
  const { user, team, member, isCoach } = useTeamSession();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user.display_name, position: member.position ?? '' },
  });
  useUnsavedChanges(formState.isDirty);
  const save = useMutation({
    mutationFn: (values: z.infer<typeof formSchema>) => saveProfile(db, member, values),
    onSuccess: () => onSaved(),
  });
  const submitForm = handleSubmit((values) => save.mutate(values));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="position"
        label="Position"
        placeholder={isCoach ? 'Head coach, advisor…' : 'Guard, sprinter, captain…'}
        hint={`Optional. Shown only in ${team.name}.`}
        characterLimit={MAX_POSITION_LENGTH}
      />
      <SubmitButton label="Save" mutation={save} onPress={() => submitForm()} />
    </>
  );
}

export function EditProfileSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  return (
    <Sheet title="Edit profile" {...props}>
      <AvatarEditor />
      <EditProfileForm onSaved={props.onClose} />
    </Sheet>
  );
}
