import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Screen } from '../../ui';
import { CategoryTiles } from '../categories/CategoryTiles';
import { UnansweredQuestions } from '../chat/UnansweredQuestions';
import { RecentConversations } from '../conversations/RecentConversations';
import { UpcomingReminders } from '../reminders/UpcomingReminders';
import { QuestionCard } from './QuestionCard';
import { ToolsSection } from './ToolsSection';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <QuestionCard />
      <UnansweredQuestions />
      <UpcomingReminders />
      <CategoryTiles />
      <RecentConversations title={t`Останні розмови`} maxCount={2} />
      <ToolsSection />
    </Screen>
  );
}
