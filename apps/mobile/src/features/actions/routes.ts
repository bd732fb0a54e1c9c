import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { DeadlineScreen } from '../deadlines/DeadlineScreen';
import { DeadlinesScreen } from '../deadlines/DeadlinesScreen';
import { DraftPreviewScreen } from '../drafts/DraftPreviewScreen';
import { DraftScreen } from '../drafts/DraftScreen';
import { DraftsScreen } from '../drafts/DraftsScreen';
import { RemindersScreen } from '../reminders/RemindersScreen';

export const actionScreens = {
  Deadlines: { screen: DeadlinesScreen, linking: 'deadlines', options: () => ({ title: t`Строки` }) },
  Deadline: {
    screen: DeadlineScreen,
    linking: 'deadlines/:deadlineId',
    options: () => ({ title: t`Строк` }),
  },
  Reminders: { screen: RemindersScreen, linking: 'reminders', options: () => ({ title: t`Нагадування` }) },
  Drafts: { screen: DraftsScreen, linking: 'drafts', options: () => ({ title: t`Заяви і скарги` }) },
  Draft: { screen: DraftScreen, linking: 'drafts/:draftId', options: () => ({ title: t`Документ` }) },
  DraftPreview: {
    screen: DraftPreviewScreen,
    linking: 'drafts/:draftId/preview',
    options: () => ({ title: t`Перегляд` }),
  },
} satisfies StackScreens;
