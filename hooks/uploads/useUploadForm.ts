import { formatCalendarDate } from '@clubform/domain/dates';
import { calendarDateSchema } from '@clubform/domain/fields';
import { movementLabelSchema } from '@clubform/domain/operations/videoOperations';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { PickedClip } from '@/services/uploads/pickedClip';
import { showErrorToast } from '@/stores/toastStore';
import { addUpload } from '@/stores/uploadStore';
import { useTeamSession } from '../session/useSession';

const clipDetailsSchema = z.object({
  movementLabel: movementLabelSchema,
  practicedOn: calendarDateSchema,
});
export type ClipDetails = z.infer<typeof clipDetailsSchema>;

interface UploadForm {
  control: Control<ClipDetails>;
  submit(clip: PickedClip): void;
  isSubmitting: boolean;
  isSubmitted: boolean;
}

/** Hands the clip to the upload manager, then opens the Videos tab, which shows its progress. */
export function useUploadForm(): UploadForm {
  const { team } = useTeamSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(clipDetailsSchema),
    defaultValues: { movementLabel: '', practicedOn: formatCalendarDate(new Date()) },
  });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: addUpload,
    onError: showErrorToast,
  });

  // An effect, so that the screen has rendered without its guard against leaving.
  useEffect(() => {
    if (isSuccess) router.dismissTo('/videos');
  }, [isSuccess]);

  return {
    control,
    submit: (clip) =>
      void handleSubmit((details) => mutate({ ...clip, ...details, teamId: team.id }))(),
    isSubmitting: isPending || isSuccess,
    isSubmitted: isSuccess,
  };
}
