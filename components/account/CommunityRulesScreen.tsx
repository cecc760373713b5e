import type { ReactElement } from 'react';
import { SectionHeading, StackHeader } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CommunityRules } from './CommunityRules';
import { ContactRow } from './ContactRow';

export function CommunityRulesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Community rules" />
      <ScrollContent>
        <CommunityRules />
        <SectionHeading title="Need help?" />
        <Text tone="muted">
          If you feel unsafe, tell an adult you trust, or call emergency services. You can also
          write to us about anything in the app.
        </Text>
        <ListGroup>
          <ContactRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
