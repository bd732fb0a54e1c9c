import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { parseCategory } from '../categories/categoryParams';
import { ChatScreen } from './ChatScreen';

export const chatScreens = {
  Chat: {
    screen: ChatScreen,
    linking: { path: 'chat/:conversationId?', parse: { category: parseCategory, starterIndex: Number } },
    options: () => ({ title: t`Розмова` }),
  },
} satisfies StackScreens;
