import { findDeadline } from '@legal-rights/content/deadlines';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { PrefillStore } from '../actions/PrefillStore';
import { DeadlineCalculator } from './DeadlineCalculator';
import { DeadlinesScreen } from './DeadlinesScreen';

type Props = StaticScreenProps<{ deadlineId: string; prefillId?: string }>;

/** A link with an unknown id shows the list. */
export function DeadlineScreen({ route }: Props): ReactElement {
  const { deadlineId, prefillId } = route.params;
  const prefill = useStore(PrefillStore).getPrefill(prefillId);
  const deadline = findDeadline(deadlineId);
  return deadline ? (
    <DeadlineCalculator key={deadlineId} deadline={deadline} prefill={prefill} />
  ) : (
    <DeadlinesScreen />
  );
}
