import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { ButtonVariant } from '@/components/ui/buttonVariants';

interface AskCoachButtonProps {
  videoId: string;
  variant?: ButtonVariant;
}

export function AskCoachButton({ videoId, variant }: AskCoachButtonProps): ReactElement {
  return (
    <Button
      label="Ask AI coach"
      icon={Sparkles}
      variant={variant}
      onPress={() => router.push(`/videos/${videoId}/coach`)}
    />
  );
}
