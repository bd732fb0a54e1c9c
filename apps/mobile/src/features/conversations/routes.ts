import { t } from '@lingui/core/macro';
import { createTabOptions } from '../../navigation/createTabOptions';
import type { TabScreen } from '../../navigation/screenConfig';
import { ConversationsScreen } from './ConversationsScreen';

export const conversationsTab = {
  screen: ConversationsScreen,
  linking: 'conversations',
  options: () => createTabOptions(t`Розмови`, 'folder-text-outline'),
} satisfies TabScreen;
