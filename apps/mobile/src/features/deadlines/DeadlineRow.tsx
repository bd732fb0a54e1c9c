import { formatNumericDate } from '@legal-rights/content/dates';
import { calculateDeadline, getStartDate, type Deadline } from '@legal-rights/content/deadlines';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { SheetRow } from '../../ui';
import { PrefillStore, type Prefill } from '../actions/PrefillStore';
import { formatPeriod } from './formatPeriod';

export function DeadlineRow({ deadline, prefill }: { deadline: Deadline; prefill?: Prefill }): ReactElement {
  const navigation = useNavigation();
  const prefills = useStore(PrefillStore);
  const period = formatPeriod(deadline.period);
  const startDate = getStartDate(deadline, prefill?.facts);
  const lastDate = startDate && formatNumericDate(calculateDeadline(deadline, startDate).lastDate);
  return (
    <SheetRow
      icon="calendar-clock-outline"
      title={deadline.title}
      detail={lastDate ? t`${period} · до ${lastDate}` : period}
      onPress={() =>
        navigation.navigate('Deadline', {
          deadlineId: deadline.id,
          prefillId: prefill && prefills.addPrefill(prefill),
        })
      }
    />
  );
}
