import { MAX_QUESTION_LENGTH } from '@clubform/domain/limits';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Composer } from '@/components/ui/Composer';
import { Notice } from '@/components/ui/Notice';
import { BottomBar } from '@/components/ui/Screen';
import type { CoachQuestions } from '@/hooks/ai-coach/useCoachQuestions';
import { useIsOnline } from '@/hooks/platform/useIsOnline';

interface QuestionBarProps {
  questions: CoachQuestions;
  suggestions: string[];
  isAtDailyLimit: boolean;
}

/** The composer stays usable at the daily limit, where the server still replies about safety. */
export function QuestionBar({
  questions,
  suggestions,
  isAtDailyLimit,
}: QuestionBarProps): ReactElement {
  const canSend = useIsOnline() && !questions.isAwaitingAnswer;

  function sendDraft(text: string): void {
    questions.setDraft('');
    questions.askQuestion(text);
  }

  return (
    <>
      {canSend && !isAtDailyLimit && suggestions.length > 0 && (
        <View className="pb-2">
          <ChipRow>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                onPress={() => questions.askQuestion(suggestion)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <BottomBar>
        {isAtDailyLimit && (
          <Notice
            icon={Hourglass}
            tone="warning"
            message="Daily limit reached. You get more at midnight. If you're hurt or worried, you can still write."
          />
        )}
        <Composer
          placeholder="Ask about this clip"
          sendLabel="Send question"
          value={questions.draft}
          onChangeText={questions.setDraft}
          onSend={sendDraft}
          isSendDisabled={!canSend}
          maxLength={MAX_QUESTION_LENGTH}
        />
      </BottomBar>
    </>
  );
}
