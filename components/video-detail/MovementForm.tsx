import type { Video } from '@clubform/domain/documents/video';
import { normalizeMovementLabel } from '@clubform/domain/movements';
import { movementLabelSchema } from '@clubform/domain/operations/videoOperations';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { MovementField } from '@/components/upload/MovementField';
import { useOperation } from '@/hooks/queries/useOperation';
import { useTeamSession } from '@/hooks/session/useSession';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { ReanalyzeButton } from './ReanalyzeButton';

const formSchema = z.object({ movementLabel: movementLabelSchema });

export function MovementForm({ video, onDone }: { video: Video; onDone(): void }): ReactElement {
  const { team } = useTeamSession();
  const reanalysis = useOperation('reanalyzeVideo', { onSuccess: onDone });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { movementLabel: video.movement_label },
  });
  const { field, fieldState } = useController({ control, name: 'movementLabel' });
  const isChanged = normalizeMovementLabel(field.value) !== video.movement_key;
  useUnsavedChanges(isChanged);
  const submit = handleSubmit(({ movementLabel }) =>
    reanalysis.mutate({ videoId: video.id, movementLabel }),
  );

  return (
    <>
      <MovementField
        ref={field.ref}
        sport={team.sport}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ReanalyzeButton
        video={video}
        request={reanalysis}
        isDisabled={!isChanged}
        onPress={submit}
      />
    </>
  );
}
