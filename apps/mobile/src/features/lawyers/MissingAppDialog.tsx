import { MESSENGER_NAMES } from '@legal-rights/content/lawyers';
import type { ContactLink } from '@legal-rights/contracts/lawyerContacts';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { formatPhone } from '../../i18n/formatPhone';
import { useOpenUrl, useServices, useShowNotice } from '../../runtime/hooks';
import { Button, Dialog, Text } from '../../ui';

export function MissingAppDialog({
  link,
  onDismiss,
}: {
  link: ContactLink;
  onDismiss: () => void;
}): ReactElement {
  const { copyText } = useServices();
  const showNotice = useShowNotice();
  const openUrl = useOpenUrl();
  const appName = MESSENGER_NAMES[link.messenger];
  const isCall = link.messenger === 'phone';

  function copyAddress(): void {
    copyText(link.address).then(
      () => {
        onDismiss();
        showNotice(t`Контакт скопійовано`);
      },
      () => showNotice(t`Не вдалося скопіювати. Виділіть текст вручну.`),
    );
  }

  return (
    <Dialog
      title={isCall ? t`Не вдалося почати дзвінок` : t`${appName} не встановлено`}
      message={
        isCall ? t`Наберіть номер вручну:` : t`Установіть ${appName} або знайдіть юриста з іншого пристрою:`
      }
      action={{ label: t`Копіювати`, onPress: copyAddress }}
      onDismiss={onDismiss}
    >
      <Text variant="heading" selectable>
        {formatPhone(link.address)}
      </Text>
      {link.url.startsWith('https:') && (
        <Button variant="secondary" label={t`Відкрити в браузері`} onPress={() => openUrl(link.url)} />
      )}
    </Dialog>
  );
}
