import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '@/components/ui/DateField';
import { useTeamSession } from '@/hooks/session/useSession';
import type { ClipDetails } from '@/hooks/uploads/useUploadForm';
import { FilmingTip } from './FilmingTip';
import { MovementField } from './MovementField';

export function ClipDetailsFields({ control }: { control: Control<ClipDetails> }): ReactElement {
  const { sport } = useTeamSession().team;
  const label = useController({ control, name: 'movementLabel' });
  const date = useController({ control, name: 'practicedOn' });
  return (
    <>
      <MovementField
        ref={label.field.ref}
        sport={sport}
        value={label.field.value}
        onChange={label.field.onChange}
        error={label.fieldState.error?.message}
      />
      <FilmingTip label={label.field.value} sport={sport} />
      <DateField
        label="Practice date"
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
    </>
  );
}
