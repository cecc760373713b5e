import {
  REPORT_REASON_LABELS,
  reportReasonSchema,
  type ReportReason,
} from '@clubform/domain/documents/report';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { FieldMessage } from '@/components/ui/TextField';

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange(reason: ReportReason): void;
  error?: string;
}

export function ReasonPicker({ value, onChange, error }: ReasonPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="What's wrong?" className="gap-1.5">
      <Text variant="caption" tone="muted">
        What's wrong?
      </Text>
      <ListGroup>
        {reportReasonSchema.options.map((reason) => {
          const isSelected = reason === value;
          return (
            <Pressable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(reason)}
              className="min-h-11 flex-row items-center gap-3 px-4 py-2.5 active:bg-raised"
            >
              <Icon
                as={isSelected ? CircleCheck : Circle}
                tone={isSelected ? 'accent-text' : 'muted'}
              />
              <Text className="flex-1">{REPORT_REASON_LABELS[reason]}</Text>
            </Pressable>
          );
        })}
      </ListGroup>
      <FieldMessage error={error} />
    </View>
  );
}
