import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Column, FolderCard, Quote, Text, TextField } from '../../ui';
import { formatSosMessage } from './formatSosMessage';
import { MAX_TEMPLATE_LENGTH, templateSchema } from './sosSchemas';
import { getDefaultTemplate, SosSettingsStore } from './SosSettingsStore';

/** Independence Square in Kyiv. The preview does not read the real location. */
const EXAMPLE_POSITION = { lat: 50.45, lon: 30.52417, accuracyM: 10, timestampMs: 0 };
/** Well above the template limit, so that a long paste gets a message instead of being cut silently. */
const MAX_INPUT_LENGTH = 10 * MAX_TEMPLATE_LENGTH;

export const TemplateEditor = observer(function TemplateEditor(): ReactElement {
  const settings = useStore(SosSettingsStore);
  const [text, setText] = useState(settings.template);
  return (
    <FolderCard
      label={t`Повідомлення`}
      accessory={<Text variant="mono">{`${text.length}/${MAX_TEMPLATE_LENGTH}`}</Text>}
    >
      <TextField
        multiline
        label={t`Текст SMS`}
        hint={t`Зберігається автоматично. Місце додамо самі.`}
        placeholder={getDefaultTemplate()}
        maxLength={MAX_INPUT_LENGTH}
        value={text}
        errorMessage={
          templateSchema.isValidSync(text)
            ? undefined
            : t`Не збережено: скоротіть текст до ${MAX_TEMPLATE_LENGTH} символів.`
        }
        onChangeText={(newText) => {
          setText(newText);
          settings.setTemplate(newText);
        }}
      />
      <Column gap="sm">
        <Text variant="secondary">{t`Так його побачать (координати для прикладу):`}</Text>
        <Quote
          text={formatSosMessage(settings.template, EXAMPLE_POSITION, new Date(EXAMPLE_POSITION.timestampMs))}
        />
      </Column>
    </FolderCard>
  );
});
