import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { Screen } from '../../ui';
import { AboutSection } from '../about/AboutSection';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PlanCard } from './PlanCard';
import { ProfileStore } from './ProfileStore';

export function ProfileScreen(): ReactElement {
  useScreenRefresh(useStore(ProfileStore).refresh);
  return (
    <Screen>
      <PlanCard />
      <AccountSection />
      <AboutSection />
      <DataSection />
    </Screen>
  );
}
