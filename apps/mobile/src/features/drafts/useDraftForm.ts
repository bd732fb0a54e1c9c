import { yupResolver } from '@hookform/resolvers/yup';
import type { CalendarDate } from '@legal-rights/content/dates';
import { createDraftSchema, type Draft, type DraftValues } from '@legal-rights/content/drafts';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from '../../runtime/hooks';
import { DraftFormStore } from './DraftFormStore';

interface DraftFormControls {
  form: UseFormReturn<DraftValues>;
  /** The stored form contradicts `prefilledValues`, so it may describe another case. It was kept unchanged. */
  hasConflict: boolean;
  /** Replaces the case with `prefilledValues` and keeps the personal details. */
  restartForm: () => void;
  clearForm: () => void;
}

/** A form that is stored on the device at every change. */
export function useDraftForm(
  draft: Draft,
  prefilledValues: DraftValues,
  today: CalendarDate,
): DraftFormControls {
  const store = useStore(DraftFormStore);
  const [storedValues] = useState(() => store.getValues(draft));
  const [hasConflict, setHasConflict] = useState(() =>
    Object.entries(prefilledValues).some(([id, value]) => storedValues[id] && storedValues[id] !== value),
  );
  const completeValues = (values: DraftValues): DraftValues =>
    Object.fromEntries(draft.fields.map(({ id }) => [id, values[id] ?? '']));
  const form = useForm<DraftValues>({
    mode: 'onTouched',
    defaultValues: completeValues(hasConflict ? storedValues : { ...storedValues, ...prefilledValues }),
    resolver: (values, context, options) =>
      yupResolver(createDraftSchema(draft, values, today))(values, context, options),
  });
  const { subscribe, reset } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => store.setValues(draft.id, values) }),
    [subscribe, store, draft.id],
  );

  function resetForm(values: DraftValues): void {
    setHasConflict(false);
    reset(completeValues(values));
  }

  return {
    form,
    hasConflict,
    restartForm: () => resetForm({ ...store.getPersonalValues(draft), ...prefilledValues }),
    clearForm: () => resetForm({}),
  };
}
