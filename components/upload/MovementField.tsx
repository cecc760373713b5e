import { MAX_MOVEMENT_LABEL_LENGTH } from '@clubform/domain/limits';
import { normalizeMovementLabel } from '@clubform/domain/movements';
import { SPORTS, type Sport } from '@clubform/domain/sports';
import type { ReactElement, Ref } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';

interface MovementFieldProps {
  sport: Sport;
  value: string;
  onChange(value: string): void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A movement label: one of the sport's, or any typed text. */
export function MovementField({
  sport,
  value,
  onChange,
  error,
  ref,
}: MovementFieldProps): ReactElement {
  function pickLabel(label: string): void {
    onChange(label);
    Keyboard.dismiss();
  }

  return (
    <View className="gap-1.5">
      <TextField
        ref={ref}
        label="Movement"
        placeholder="Pick below or type your own"
        value={value}
        onChangeText={onChange}
        error={error}
        characterLimit={MAX_MOVEMENT_LABEL_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {SPORTS[sport].movementLabels.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={normalizeMovementLabel(label) === normalizeMovementLabel(value)}
            onPress={() => pickLabel(label)}
          />
        ))}
      </View>
    </View>
  );
}
