import { LANGUAGE_NAMES, SPECIALISATION_NAMES } from '@legal-rights/content/lawyers';
import {
  lawyerCreationSchema,
  MAX_BIO_LENGTH,
  MAX_FEE_NOTE_LENGTH,
  type LawyerProfile,
} from '@legal-rights/contracts/admin/lawyers';
import type { ReactElement } from 'react';
import { BooleanInput, CheckboxGroupInput, NumberInput, SaveButton, TextInput } from 'react-admin';
import { createChoices } from '../../ui/createChoices.ts';
import { FolderCard } from '../../ui/FolderCard.tsx';
import { CardStack, ResponsiveGrid } from '../../ui/layouts.tsx';
import { SchemaForm } from '../../ui/SchemaForm.tsx';
import { PROFILE_FIELD_LABELS } from './labels.ts';
import { PhotoInput } from './PhotoInput.tsx';

const DEFAULT_VALUES: Partial<LawyerProfile> = { languages: ['uk'] };

function getFieldProps(source: keyof LawyerProfile): { source: string; label: string } {
  return { source, label: PROFILE_FIELD_LABELS[source] };
}

export function LawyerForm(): ReactElement {
  return (
    <SchemaForm warnWhenUnsavedChanges schema={lawyerCreationSchema} defaultValues={DEFAULT_VALUES}>
      <CardStack>
        <FolderCard label="Профіль">
          <PhotoInput />
          <div>
            <TextInput {...getFieldProps('fullName')} isRequired />
            <ResponsiveGrid minColumnWidth={240}>
              <TextInput {...getFieldProps('city')} isRequired />
              <NumberInput {...getFieldProps('yearsPractice')} isRequired min={0} />
            </ResponsiveGrid>
            <TextInput
              {...getFieldProps('bio')}
              isRequired
              multiline
              minRows={3}
              helperText={`До ${MAX_BIO_LENGTH} знаків`}
            />
            <CheckboxGroupInput
              {...getFieldProps('categories')}
              isRequired
              choices={createChoices(SPECIALISATION_NAMES)}
            />
            <CheckboxGroupInput
              {...getFieldProps('languages')}
              isRequired
              choices={createChoices(LANGUAGE_NAMES)}
            />
            {/* By default, react-admin turns an emptied field into null. */}
            <TextInput
              {...getFieldProps('feeNote')}
              parse={String}
              helperText={`Наприклад: «Консультація — від 800 грн». До ${MAX_FEE_NOTE_LENGTH} знаків`}
            />
            <BooleanInput {...getFieldProps('onlineConsult')} helperText={false} />
          </div>
        </FolderCard>
        <FolderCard label="Контакти">
          <ResponsiveGrid minColumnWidth={280}>
            <TextInput {...getFieldProps('telegram')} helperText="@ім’я, посилання t.me або номер" />
            <TextInput {...getFieldProps('viber')} helperText="Номер у будь-якому форматі" />
            <TextInput {...getFieldProps('whatsapp')} helperText="Номер або посилання wa.me" />
            <TextInput {...getFieldProps('phone')} type="tel" helperText="Номер у будь-якому форматі" />
          </ResponsiveGrid>
        </FolderCard>
        <SaveButton alwaysEnable size="large" sx={{ alignSelf: 'start' }} />
      </CardStack>
    </SchemaForm>
  );
}
