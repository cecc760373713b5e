import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';

const RULES = [
  {
    icon: HeartHandshake,
    label: 'Be a good teammate',
    description: 'No bullying, hate or threats. Talk about the movement, never the body.',
  },
  {
    icon: Video,
    label: 'Film practice, with permission',
    description:
      'Ask before you film anyone. Never in changing rooms, and nothing sexual or violent.',
  },
  {
    icon: Lock,
    label: 'Keep it in the team',
    description: "Don't pass on other people's clips, messages or the invite code.",
  },
  {
    icon: ShieldCheck,
    label: 'Messages are for the sport',
    description: 'A coach should never ask you for secrets or private photos.',
  },
  {
    icon: Flag,
    label: 'Speak up',
    description:
      'Report or block anything that feels wrong. Breaking these rules can get you removed.',
  },
];

export function CommunityRules(): ReactElement {
  return (
    <ListGroup>
      {RULES.map((rule) => (
        <ListRow key={rule.label} {...rule} />
      ))}
    </ListGroup>
  );
}
