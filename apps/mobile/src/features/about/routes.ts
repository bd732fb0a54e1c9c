import { isPolicyId, type PolicyId } from '@legal-rights/content/policies';
import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { PolicyScreen } from './PolicyScreen';
import { SourcesScreen } from './SourcesScreen';

function parsePolicyId(value: string): PolicyId {
  return isPolicyId(value) ? value : 'terms';
}

export const aboutScreens = {
  Policy: {
    screen: PolicyScreen,
    linking: { path: 'policies/:policyId', parse: { policyId: parsePolicyId } },
    options: () => ({ title: t`Про застосунок` }),
  },
  Sources: { screen: SourcesScreen, linking: 'sources', options: () => ({ title: t`Джерела` }) },
} satisfies StackScreens;
