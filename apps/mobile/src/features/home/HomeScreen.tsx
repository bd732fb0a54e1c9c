import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Screen, Section, Sheet } from '../../ui';
import { ActionLinkRows } from '../actions/ActionLinkRows';
import { CategoryTiles } from '../categories/CategoryTiles';
import { UnansweredQuestions } from '../chat/UnansweredQuestions';
import { RecentConversations } from '../conversations/RecentConversations';
import { DocumentEntry } from '../documents/DocumentEntry';
import { GuideShortcuts } from '../guides/GuideShortcuts';
import { OfflineSuggestions } from '../guides/OfflineSuggestions';
import { HotlinesLinkRow } from '../hotlines/HotlinesLinkRow';
import { UpcomingReminders } from '../reminders/UpcomingReminders';
import { QuestionCard } from './QuestionCard';
import { SosSetupPrompt } from './SosSetupPrompt';

/** Ordered by urgency: the question and the user's open items, immediate help, then browsing and paperwork. */
export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <QuestionCard />
      <OfflineSuggestions chat={{}} />
      <UnansweredQuestions />
      <UpcomingReminders />
      <Section title={t`Терміново`}>
        <Sheet>
          <GuideShortcuts />
          <HotlinesLinkRow />
        </Sheet>
      </Section>
      <CategoryTiles />
      <Section title={t`Документи й строки`}>
        <Sheet>
          <DocumentEntry />
          <ActionLinkRows />
        </Sheet>
      </Section>
      <RecentConversations title={t`Остання розмова`} maxCount={1} />
      <SosSetupPrompt />
    </Screen>
  );
}
