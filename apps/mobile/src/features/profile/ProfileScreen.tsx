import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { Screen, Sheet } from '../../ui';
import { AboutSection } from '../about/AboutSection';
import { SosSetupRow } from '../sos/SosSetupRow';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PlanCard } from './PlanCard';
import { ProfileStore } from './ProfileStore';

export function ProfileScreen(): ReactElement {
  useScreenRefresh(useStore(ProfileStore).refresh);
  return (
    <Screen>
      <PlanCard />
      <Sheet>
        <SosSetupRow />
      </Sheet>
      <AccountSection />
      <AboutSection />
      <DataSection />
    </Screen>
  );
}
