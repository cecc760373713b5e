import { formatPlaybackTime } from '@clubform/domain/dates';
import {
  isSafetyTopic,
  type CoachMessage,
  type Moment,
} from '@clubform/domain/documents/coachChat';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatBubble } from '@/components/chat/ChatBubble';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';
import { preventAmountWrap } from '@/lib/drillText';
import { CoachAvatar } from './CoachAvatar';

function Line({ text }: { text: string }): ReactElement {
  // Splitting on a capturing group puts the bold spans at the odd indexes.
  const spans = preventAmountWrap(text).split(/\*\*(.+?)\*\*/);
  return (
    <Text>
      {spans.map((span, index) =>
        index % 2 === 1 ? (
          <Text key={index} variant="strong">
            {span}
          </Text>
        ) : (
          span
        ),
      )}
    </Text>
  );
}

function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <View className="gap-1.5">
      {text.split('\n').map((line, index) => (
        <Line key={index} text={line} />
      ))}
    </View>
  );
}

function MomentChips({ videoId, moments }: { videoId: string; moments: Moment[] }): ReactElement {
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {moments.map(({ t_sec, label }) => (
        <View key={t_sec} className="max-w-full">
          <Chip
            icon={Play}
            label={`${formatPlaybackTime(t_sec)} ${label}`}
            aria-label={`Watch ${formatPlaybackTime(t_sec)} ${label}`}
            onPress={() => router.push(`/videos/${videoId}?t=${t_sec}`)}
          />
        </View>
      ))}
    </View>
  );
}

export function AnswerBubble({ message }: { message: CoachMessage }): ReactElement {
  const [firstParagraph = '', ...otherParagraphs] = message.body.split(/\n{2,}/);
  const isReferral = isSafetyTopic(message.topic);
  return (
    <View testID="coach-answer" className="flex-row gap-2">
      <CoachAvatar isReferral={isReferral} />
      <ChatBubble variant="incoming" className={cn('py-3', isReferral && 'border-accent/50')}>
        <Paragraph text={firstParagraph} />
        {message.moments.length > 0 && (
          <MomentChips videoId={message.analysis_id} moments={message.moments} />
        )}
        {otherParagraphs.map((text, index) => (
          <Paragraph key={index} text={text} />
        ))}
      </ChatBubble>
    </View>
  );
}
