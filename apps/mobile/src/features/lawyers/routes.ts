import { LAWYER_SHARE_PATH } from '@legal-rights/contracts/lawyers';
import { t } from '@lingui/core/macro';
import { createTabOptions } from '../../navigation/createTabOptions';
import type { StackScreens, TabScreen } from '../../navigation/screenConfig';
import { parseCategory } from '../categories/categoryParams';
import { LawyerScreen } from './LawyerScreen';
import { LawyersScreen } from './LawyersScreen';

const parse = { category: parseCategory };

export const lawyersTab = {
  screen: LawyersScreen,
  linking: { path: 'lawyers', parse },
  options: () => createTabOptions(t`Юристи`, 'account-tie-outline'),
} satisfies TabScreen;

export const lawyerScreens = {
  // Pushed over an answer, so that Back returns to it.
  LawyerSearch: {
    screen: LawyersScreen,
    linking: { path: 'find-lawyer', parse },
    options: () => ({ title: t`Юристи` }),
  },
  Lawyer: {
    screen: LawyerScreen,
    linking: `${LAWYER_SHARE_PATH.slice(1)}/:lawyerId`,
    options: () => ({ title: t`Юрист` }),
  },
} satisfies StackScreens;
