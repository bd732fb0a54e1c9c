import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatPhone } from '../../i18n/formatPhone';
import { useStore } from '../../runtime/hooks';
import { FolderCard, Icon, Sheet, SheetRow, Text } from '../../ui';
import { ContactDialog } from './ContactDialog';
import { MAX_CONTACT_COUNT } from './sosSchemas';
import { SosSettingsStore, type TrustedContact } from './SosSettingsStore';

export const ContactList = observer(function ContactList({ onAdded }: { onAdded: () => void }): ReactElement {
  const { contacts, canAddContact } = useStore(SosSettingsStore);
  const [dialog, setDialog] = useState<{ contact?: TrustedContact }>();
  return (
    <FolderCard
      label={t`Кому надіслати`}
      accessory={<Text variant="mono">{`${contacts.length}/${MAX_CONTACT_COUNT}`}</Text>}
      isPadded={false}
    >
      <Sheet>
        {contacts.map((contact) => (
          <SheetRow
            key={contact.id}
            icon={contact.isPrimary ? 'account-star-outline' : 'account-outline'}
            title={contact.name}
            description={contact.isPrimary ? t`Головний контакт` : undefined}
            detail={formatPhone(contact.phone)}
            trailing={<Icon name="pencil-outline" color="outline" />}
            onPress={() => setDialog({ contact })}
          />
        ))}
        {canAddContact && (
          <SheetRow
            icon="account-plus-outline"
            title={t`Додати довірену людину`}
            onPress={() => setDialog({})}
          />
        )}
      </Sheet>
      {dialog && (
        <ContactDialog contact={dialog.contact} onAdded={onAdded} onDismiss={() => setDialog(undefined)} />
      )}
    </FolderCard>
  );
});
