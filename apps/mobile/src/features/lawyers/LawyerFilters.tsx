import { LANGUAGE_NAMES, SPECIALISATION_NAMES } from '@legal-rights/content/lawyers';
import { CATEGORIES } from '@legal-rights/contracts/category';
import { LANGUAGES, type LawyerFilter } from '@legal-rights/contracts/lawyers';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Row, SPACING } from '../../ui';
import { CityDialog } from './CityDialog';
import { OptionDialog } from './OptionDialog';

type DialogName = 'category' | 'city' | 'language';

interface Props {
  filter: LawyerFilter;
  onChange: (filter: LawyerFilter) => void;
  canClear: boolean;
}

export function LawyerFilters({ filter, onChange, canClear }: Props): ReactElement {
  const [openDialog, setOpenDialog] = useState<DialogName>();
  const { category, city, language, online = false } = filter;
  const closeDialog = (): void => setOpenDialog(undefined);

  function updateFilter(changes: LawyerFilter): void {
    closeDialog();
    onChange({ ...filter, ...changes });
  }

  function renderChip(dialog: DialogName, title: string, selectedLabel: string | undefined): ReactElement {
    return (
      <Chip
        icon="chevron-down"
        label={selectedLabel ?? title}
        isChecked={selectedLabel ? true : undefined}
        onPress={() => setOpenDialog(dialog)}
      />
    );
  }

  return (
    <Row isWrapping style={styles.chips}>
      {renderChip('category', t`Тема`, category && SPECIALISATION_NAMES[category])}
      {renderChip('city', t`Місто`, city)}
      {renderChip('language', t`Мова`, language && LANGUAGE_NAMES[language])}
      <Chip label={t`Онлайн`} isChecked={online} onPress={() => updateFilter({ online: !online })} />
      {canClear && <Chip icon="close" label={t`Очистити фільтри`} onPress={() => onChange({})} />}
      {openDialog === 'category' && (
        <OptionDialog
          title={t`Тема`}
          options={[
            { value: undefined, label: t`Усі теми` },
            ...CATEGORIES.map((value) => ({ value, label: SPECIALISATION_NAMES[value] })),
          ]}
          selectedValue={category}
          onSelect={(value) => updateFilter({ category: value })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'city' && (
        <CityDialog
          selectedValue={city}
          onSelect={(value) => updateFilter({ city: value })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'language' && (
        <OptionDialog
          title={t`Мова консультації`}
          options={[
            { value: undefined, label: t`Будь-яка` },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          selectedValue={language}
          onSelect={(value) => updateFilter({ language: value })}
          onDismiss={closeDialog}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACING.sm } });
