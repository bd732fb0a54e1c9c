import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../api/errorMessages';
import { useStore } from '../../runtime/hooks';
import { Dialog, FormTextField, getPhoneFieldProps, Sheet, SheetRow } from '../../ui';
import { contactSchema, MAX_CONTACT_NAME_LENGTH } from './sosSchemas';
import { SosSettingsStore, type TrustedContact } from './SosSettingsStore';

interface Props {
  /** Undefined for a new contact. */
  contact?: TrustedContact;
  onAdded: () => void;
  onDismiss: () => void;
}

export function ContactDialog({ contact, onAdded, onDismiss }: Props): ReactElement {
  const settings = useStore(SosSettingsStore);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(contactSchema),
    defaultValues: { name: contact?.name ?? '', phone: contact?.phone ?? '' },
  });

  function saveContact(isPrimary: boolean): Promise<void> {
    return handleSubmit((fields) => {
      const duplicate = settings.findContact(fields.phone);
      if (duplicate && duplicate.id !== contact?.id) return setError('phone', { type: 'duplicate' });
      if (contact) {
        settings.updateContact(contact.id, fields);
        if (isPrimary) settings.setPrimaryContact(contact.id);
      } else {
        settings.addContact(fields);
        onAdded();
      }
      onDismiss();
    })();
  }

  function removeContact(contactId: string): void {
    settings.removeContact(contactId);
    onDismiss();
  }

  return (
    <Dialog
      hasInput
      title={t`Довірена людина`}
      action={{ label: t`Зберегти`, onPress: () => saveContact(false) }}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="name"
        label={t`Ім’я`}
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        invalidMessage={t`Введіть ім’я, до ${MAX_CONTACT_NAME_LENGTH} символів.`}
      />
      <FormTextField
        control={control}
        name="phone"
        {...getPhoneFieldProps()}
        autoComplete="off"
        invalidMessage={
          formState.errors.phone?.type === 'duplicate'
            ? t`Цей номер уже є в списку.`
            : getErrorMessage('phone_invalid')
        }
        onSubmitEditing={() => void saveContact(false)}
      />
      {contact && (
        <Sheet isFullBleed>
          {!contact.isPrimary && (
            <SheetRow
              icon="star-outline"
              title={t`Зробити головним контактом`}
              trailing={null}
              onPress={() => saveContact(true)}
            />
          )}
          <SheetRow
            isDanger
            icon="trash-can-outline"
            title={t`Видалити зі списку`}
            trailing={null}
            onPress={() => removeContact(contact.id)}
          />
        </Sheet>
      )}
    </Dialog>
  );
}
