import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { ProvisionScreen } from './ProvisionScreen';

function parseIndexes(value: string): number[] {
  return value.match(/\d+/g)?.map(Number) ?? [];
}

export const provisionScreens = {
  Provision: {
    screen: ProvisionScreen,
    linking: { path: 'law/:actId/:article', parse: { paragraphIndexes: parseIndexes } },
    options: () => ({ title: t`Текст закону` }),
  },
} satisfies StackScreens;
