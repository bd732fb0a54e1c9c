import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Screen, Section, Sheet } from '../../ui';
import { CategoryTiles } from '../categories/CategoryTiles';
import { UnansweredQuestions } from '../chat/UnansweredQuestions';
import { RecentConversations } from '../conversations/RecentConversations';
import { DocumentEntry } from '../documents/DocumentEntry';
import { GuideShortcuts } from '../guides/GuideShortcuts';
import { OfflineSuggestions } from '../guides/OfflineSuggestions';
import { UpcomingReminders } from '../reminders/UpcomingReminders';
import { QuestionCard } from './QuestionCard';
import { ToolsSection } from './ToolsSection';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <QuestionCard />
      <OfflineSuggestions chat={{}} />
      <UnansweredQuestions />
      <UpcomingReminders />
      <DocumentEntry />
      <CategoryTiles />
      <Section title={t`Що робити зараз`}>
        <Sheet>
          <GuideShortcuts />
        </Sheet>
      </Section>
      <RecentConversations title={t`Останні розмови`} maxCount={2} />
      <ToolsSection />
    </Screen>
  );
}
