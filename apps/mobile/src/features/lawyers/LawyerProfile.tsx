import {
  ADVOCATE_REGISTER_URL,
  formatConsultationFormat,
  formatLanguages,
  formatPractice,
  formatSpecialisations,
} from '@legal-rights/content/lawyers';
import type { Lawyer } from '@legal-rights/contracts/lawyers';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatDate } from '../../i18n/formatDate';
import { useOpenUrl, useServices, useShowNotice } from '../../runtime/hooks';
import { Button, Column, FolderCard, Icon, Row, Sheet, SheetRow, Text } from '../../ui';
import { ContactButtons } from './ContactButtons';
import { LawyerPhoto } from './LawyerPhoto';

/** Below this width, the name moves under the photo instead of breaking within a word. */
const MIN_NAME_WIDTH = 180;

export function LawyerProfile({ lawyer }: { lawyer: Lawyer }): ReactElement {
  const { shareText } = useServices();
  const showNotice = useShowNotice();
  const openUrl = useOpenUrl();
  const { fontScale } = useWindowDimensions();
  const { fullName, city, shareUrl, certificateNumber } = lawyer;
  const verificationDate = lawyer.verifiedAt && formatDate(lawyer.verifiedAt);

  function shareProfile(): void {
    shareText(t`Адвокат ${fullName}, ${city}: ${shareUrl}`).catch(() =>
      showNotice(t`Не вдалося поділитися. Спробуйте ще раз.`),
    );
  }

  return (
    <>
      <FolderCard icon="check-decagram-outline" label={t`Перевірений адвокат`}>
        <Row gap="lg" isWrapping>
          <LawyerPhoto lawyer={lawyer} size={96} />
          <Column gap="xs" style={[styles.identity, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <Text variant="title" role="heading" selectable>
              {fullName}
            </Text>
            <Text variant="secondary">{formatSpecialisations(lawyer.categories)}</Text>
            <Text variant="mono" color="primary">
              {formatPractice(lawyer.yearsPractice)}
            </Text>
          </Column>
        </Row>
        <Column gap="sm">
          <ContactButtons messengers={lawyer.messengers} />
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t`Поділитися`}
            onPress={shareProfile}
          />
        </Column>
      </FolderCard>
      <Sheet>
        <SheetRow
          icon="map-marker-outline"
          title={city}
          description={formatConsultationFormat(lawyer.onlineConsult)}
        />
        <SheetRow
          icon="translate"
          title={formatLanguages(lawyer.languages)}
          description={t`Мови консультації`}
        />
        {lawyer.feeNote !== '' && (
          <SheetRow icon="wallet-outline" title={lawyer.feeNote} description={t`Орієнтовна вартість`} />
        )}
      </Sheet>
      <FolderCard label={t`Про практику`}>
        <Text selectable>{lawyer.bio}</Text>
      </FolderCard>
      {certificateNumber !== null && verificationDate !== null && (
        <Sheet>
          <SheetRow
            icon="certificate-outline"
            title={t`Свідоцтво № ${certificateNumber}`}
            description={t`Можна звірити в Єдиному реєстрі адвокатів`}
            detail={t`перевірено ${verificationDate}`}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => openUrl(ADVOCATE_REGISTER_URL)}
          />
        </Sheet>
      )}
      <Text variant="secondary">{t`Про послуги й оплату ви домовляєтеся з юристом напряму. Застосунок не приймає за них платежів.`}</Text>
    </>
  );
}

const styles = StyleSheet.create({ identity: { flexGrow: 1, flexShrink: 1 } });
