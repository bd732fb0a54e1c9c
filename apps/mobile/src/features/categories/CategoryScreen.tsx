import { CATEGORY_CONTENT } from '@legal-rights/content/categories';
import type { Category } from '@legal-rights/contracts/category';
import { DEFAULT_PAGE_SIZE } from '@legal-rights/contracts/pagination';
import { t } from '@lingui/core/macro';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { Button, FolderCard, Screen, Sheet, SheetRow, Text } from '../../ui';
import { getDraftKey } from '../chat/chatParams';
import { QuestionDraftStore } from '../chat/QuestionDraftStore';
import { ConversationListStore } from '../conversations/ConversationListStore';
import { RecentConversations } from '../conversations/RecentConversations';
import { CATEGORY_ICONS } from './categoryIcons';

export function CategoryScreen({ route }: StaticScreenProps<{ category: Category }>): ReactElement {
  const { category } = route.params;
  const { title, description, starters } = CATEGORY_CONTENT[category];
  const navigation = useNavigation();
  const drafts = useStore(QuestionDraftStore);
  const conversationList = useStore(ConversationListStore);
  useScreenTitle(title);
  useScreenRefresh(useCallback(() => conversationList.loadCategory(category), [conversationList, category]));

  function openStarter(question: string, starterIndex: number): void {
    const params = { category, starterIndex };
    const draftKey = getDraftKey(params);
    // The user's unsent edit of this starter takes precedence.
    if (drafts.getDraft(draftKey).text === '') drafts.setText(draftKey, question);
    navigation.navigate('Chat', params);
  }

  return (
    <Screen
      footer={
        <Button
          icon="pencil-outline"
          label={t`Поставити своє запитання`}
          onPress={() => navigation.navigate('Chat', { category })}
        />
      }
    >
      <Text color="secondaryText">{description}</Text>
      <FolderCard icon={CATEGORY_ICONS[category]} label={t`З чого почати`} isPadded={false}>
        <Sheet>
          {starters.map(({ question }, index) => (
            <SheetRow key={question} title={question} onPress={() => openStarter(question, index)} />
          ))}
        </Sheet>
      </FolderCard>
      <RecentConversations
        title={t`Ваші розмови на цю тему`}
        category={category}
        maxCount={DEFAULT_PAGE_SIZE}
      />
    </Screen>
  );
}
