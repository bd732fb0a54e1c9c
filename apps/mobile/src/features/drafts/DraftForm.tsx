import { getFormState, type Draft, type DraftValues } from '@legal-rights/content/drafts';
import { renderFines } from '@legal-rights/content/fines';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../runtime/hooks';
import { Banner, Button, Column, FolderCard, Screen, SPACING, Text, type ScrollViewHandle } from '../../ui';
import { useToday } from '../actions/useToday';
import { ClearButton } from './ClearButton';
import { DraftFormField } from './DraftFormField';
import { DraftFormStore } from './DraftFormStore';
import { FilingRules } from './FilingRules';
import { useDraftForm } from './useDraftForm';

export function DraftForm({
  draft,
  prefilledValues,
}: {
  draft: Draft;
  prefilledValues: DraftValues;
}): ReactElement {
  const navigation = useNavigation();
  const store = useStore(DraftFormStore);
  const today = useToday();
  const scrollRef = useRef<ScrollViewHandle>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const { form, hasConflict, restartForm, clearForm } = useDraftForm(draft, prefilledValues, today);
  const { activeFields } = getFormState(draft, useWatch({ control: form.control }), today);

  const openPreview = form.handleSubmit(() => {
    // Prefilled values that the user never changed are not stored yet.
    store.setValues(draft.id, form.getValues());
    navigation.navigate('DraftPreview', { draftId: draft.id });
  });

  function scrollToField(fieldView: ComponentRef<typeof View>): void {
    if (contentRef.current)
      fieldView.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  return (
    <Screen scrollRef={scrollRef} footer={<Button label={t`Переглянути документ`} onPress={openPreview} />}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <Column gap="md">
          <Text variant="title" role="heading">
            {draft.title}
          </Text>
          <Text color="secondaryText">{renderFines(draft.filing.timing.text)}</Text>
          {draft.caution && <Banner tone="caution" message={renderFines(draft.caution.text)} />}
        </Column>
        {hasConflict && (
          <Column>
            <Banner
              message={t`Це ваша попередня чернетка. Нові дані відрізняються від неї, тому ми їх не підставили.`}
            />
            <ClearButton label={t`Почати з новими даними`} onConfirm={restartForm} />
          </Column>
        )}
        {draft.sections.map(({ title, fields }) => (
          <FolderCard key={title} label={title}>
            <Column gap="lg">
              {fields
                .filter((field) => activeFields.includes(field))
                .map((field) => (
                  <DraftFormField
                    key={field.id}
                    field={field}
                    control={form.control}
                    onReveal={scrollToField}
                  />
                ))}
            </Column>
          </FolderCard>
        ))}
        <FolderCard label={t`Як подати`}>
          <FilingRules draft={draft} />
        </FolderCard>
        <Text variant="secondary">{t`Чернетка зберігається лише на цьому телефоні. Сервер отримує її, щоб створити файл, і не зберігає.`}</Text>
        <ClearButton label={t`Очистити форму`} onConfirm={clearForm} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
