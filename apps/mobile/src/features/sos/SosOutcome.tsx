import { findGuides } from '@legal-rights/content/guides';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatPhone } from '../../i18n/formatPhone';
import { useServices, useShowNotice, useStore } from '../../runtime/hooks';
import { Banner, Button, Column, FolderCard, Icon, Screen, Sheet, SheetRow } from '../../ui';
import { GuideRows } from '../guides/GuideRows';
import { HotlineRow } from '../hotlines/HotlineRow';
import { useCallPhone } from '../hotlines/useCallPhone';
import { describeResult } from './describeResult';
import { PositionBanner } from './PositionBanner';
import type { SosAlert, SosMessage } from './SosAlert';
import { SosSettingsStore } from './SosSettingsStore';

const FOLLOW_UP_GUIDES = findGuides(['detention', 'taken-to-tcc', 'domestic-violence']);

interface Props {
  alert: SosAlert;
  message: SosMessage;
}

export const SosOutcome = observer(function SosOutcome({
  alert,
  message: { text, position, result },
}: Props): ReactElement {
  const { shareText } = useServices();
  const showNotice = useShowNotice();
  const callPhone = useCallPhone();
  const [primaryContact] = useStore(SosSettingsStore).contacts;
  const { title, advice, tone, icon } = describeResult(result ?? 'unknown');
  return (
    <Screen
      footer={
        <>
          <Button
            variant={result === 'failed' ? 'danger' : 'text'}
            icon="share-variant-outline"
            label={t`Надіслати месенджером`}
            onPress={() => shareText(text).catch(() => showNotice(t`Не вдалося поділитися. Подзвоніть.`))}
          />
          {/* Takes the place of «Надіслати зараз» and is disabled meanwhile, so a double tap does nothing. */}
          <Button
            variant={result === 'cancelled' ? 'danger' : 'secondary'}
            icon="message-text-outline"
            label={t`Відкрити SMS ще раз`}
            isLoading={result === null}
            onPress={() => alert.openComposer()}
          />
        </>
      }
    >
      <Column gap="sm">
        <Banner tone={tone} icon={icon} title={title} message={advice} />
        <PositionBanner position={position} status={alert.location.status.get()} />
      </Column>
      <FolderCard icon="phone-outline" label={t`Подзвонити`} isPadded={false}>
        <Sheet>
          {primaryContact && (
            <SheetRow
              title={primaryContact.name}
              detail={formatPhone(primaryContact.phone)}
              trailing={<Icon name="phone-outline" />}
              onPress={() => callPhone(primaryContact.phone)}
            />
          )}
          <HotlineRow hotlineId="legal_aid" />
          <HotlineRow hotlineId="police" />
        </Sheet>
      </FolderCard>
      <FolderCard icon="format-list-checks" label={t`Що робити зараз`} isPadded={false}>
        <Sheet>
          <GuideRows guides={FOLLOW_UP_GUIDES} />
        </Sheet>
      </FolderCard>
    </Screen>
  );
});
