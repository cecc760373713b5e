import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';

export function CoachBadge(): ReactElement {
  return <Badge label="Coach" icon={BadgeCheck} tone="accent-text" />;
}
