import { MESSENGER_NAMES } from '@legal-rights/content/lawyers';
import { createContactLinks, type ContactLink, type Messenger } from '@legal-rights/contracts/lawyerContacts';
import type { Lawyer } from '@legal-rights/contracts/lawyers';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../runtime/hooks';
import { Button, Row, type IconName } from '../../ui';
import { MissingAppDialog } from './MissingAppDialog';

const MIN_BUTTON_WIDTH = 140;

const ICONS: Record<Messenger, IconName> = {
  telegram: 'send-outline',
  viber: 'phone-message-outline',
  whatsapp: 'whatsapp',
  phone: 'phone-outline',
};

/** A browser accepts a messenger's https link, so only its own scheme shows whether it is installed. */
const DETECTION_URLS: Partial<Record<Messenger, string>> = {
  telegram: 'tg://resolve',
  whatsapp: 'whatsapp://send',
};

export function ContactButtons({ messengers }: Pick<Lawyer, 'messengers'>): ReactElement {
  const { canOpenUrl, openUrl } = useServices();
  const { fontScale } = useWindowDimensions();
  const [failedLink, setFailedLink] = useState<ContactLink>();

  async function openLink(link: ContactLink): Promise<void> {
    const detectionUrl = DETECTION_URLS[link.messenger];
    try {
      if (detectionUrl && !(await canOpenUrl(detectionUrl))) setFailedLink(link);
      else await openUrl(link.url);
    } catch {
      setFailedLink(link);
    }
  }

  return (
    <Row gap="sm" isWrapping>
      {createContactLinks(messengers).map((link) => (
        <View key={link.messenger} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          <Button
            icon={ICONS[link.messenger]}
            label={MESSENGER_NAMES[link.messenger]}
            onPress={() => openLink(link)}
          />
        </View>
      ))}
      {failedLink && <MissingAppDialog link={failedLink} onDismiss={() => setFailedLink(undefined)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });
