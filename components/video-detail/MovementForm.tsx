import type { Video } from '@clubform/domain/documents/video';
import { MAX_MOVEMENT_LABEL_LENGTH } from '@clubform/domain/limits';
import { normalizeMovementLabel } from '@clubform/domain/movements';
import { movementLabelSchema } from '@clubform/domain/operations/videoOperations';
import { SPORTS } from '@clubform/domain/sports';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { useOperation } from '@/hooks/queries/useOperation';
import { useTeamSession } from '@/hooks/session/useSession';
import { ReanalyzeButton } from './ReanalyzeButton';

const formSchema = z.object({ movementLabel: movementLabelSchema });

export function MovementForm({ video, onDone }: { video: Video; onDone(): void }): ReactElement {
  const { team } = useTeamSession();
  const reanalysis = useOperation('reanalyzeVideo', { onSuccess: onDone });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { movementLabel: video.movement_label },
  });
  const movementKey = normalizeMovementLabel(useWatch({ control, name: 'movementLabel' }));
  const submit = handleSubmit(({ movementLabel }) =>
    reanalysis.mutate({ videoId: video.id, movementLabel }),
  );

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {SPORTS[team.sport].movementLabels.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={normalizeMovementLabel(label) === movementKey}
            onPress={() => setValue('movementLabel', label, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="movementLabel"
        label="Movement"
        maxLength={MAX_MOVEMENT_LABEL_LENGTH}
      />
      <ReanalyzeButton
        video={video}
        request={reanalysis}
        isDisabled={movementKey === video.movement_key}
        onPress={submit}
      />
    </>
  );
}
