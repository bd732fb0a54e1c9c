import { addPeriod, checkTypedDate, formatNumericDate } from '@legal-rights/content/dates';
import { getStartDate, type Deadline } from '@legal-rights/content/deadlines';
import { renderFines } from '@legal-rights/content/fines';
import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Banner, Chip, FolderCard, Row, Screen, Text } from '../../ui';
import { ChangedLawBanner } from '../actions/ChangedLawBanner';
import { collectCitations } from '../provisions/collectCitations';
import { DateField, getDateErrorMessages } from '../actions/DateField';
import type { Prefill } from '../actions/PrefillStore';
import { RuleCard, RuleText } from '../actions/RuleCard';
import { useToday } from '../actions/useToday';
import { DeadlineDrafts } from './DeadlineDrafts';
import { DeadlineResult } from './DeadlineResult';
import { formatPeriod } from './formatPeriod';

export function DeadlineCalculator({
  deadline,
  prefill,
}: {
  deadline: Deadline;
  prefill: Prefill;
}): ReactElement {
  const { rule, caution, countingRule, afterExpiry, sources, allowsFutureStart: allowsFuture } = deadline;
  const today = useToday();
  const documentDate = getStartDate(deadline, prefill.facts);
  const [text, setText] = useState(formatNumericDate(prefill.startDate ?? documentDate ?? ''));
  const [isTyping, setIsTyping] = useState(false);
  const { date: startDate, errorCode } = checkTypedDate(text, today, { allowsFuture });
  const isIncomplete =
    text.trim() === '' ||
    (isTyping && (errorCode === 'date_unrecognized' || errorCode === 'date_year_missing'));
  const citations = useMemo(
    () => collectCitations([rule, caution, afterExpiry, countingRule], sources),
    [rule, caution, afterExpiry, countingRule, sources],
  );
  return (
    <Screen>
      <Text variant="title" role="heading">
        {deadline.title}
      </Text>
      <ChangedLawBanner citations={citations} />
      <FolderCard label={formatPeriod(deadline.period)}>
        <DateField
          label={deadline.startLabel}
          hint={deadline.startHint}
          value={text}
          allowsFuture={allowsFuture}
          errorMessage={errorCode && !isIncomplete ? getDateErrorMessages()[errorCode] : undefined}
          onChangeText={setText}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
        />
        {startDate && startDate === documentDate ? (
          <Banner
            message={t`Це дата з вашого документа. Перевірте її та змініть, якщо строк почався іншого дня.`}
          />
        ) : (
          <Row gap="sm" isWrapping>
            {[t`Сьогодні`, t`Учора`].map((label, daysAgo) => (
              <Chip
                key={label}
                label={label}
                onPress={() => {
                  setText(formatNumericDate(addPeriod(today, { count: -daysAgo, unit: 'day' })));
                  Keyboard.dismiss();
                }}
              />
            ))}
          </Row>
        )}
      </FolderCard>
      {startDate ? (
        <DeadlineResult deadline={deadline} startDate={startDate} />
      ) : (
        caution && <Banner tone="caution" message={renderFines(caution.text)} />
      )}
      <DeadlineDrafts deadline={deadline} startDate={startDate} facts={prefill.facts} />
      <RuleCard label={t`Правило`} citations={citations}>
        <RuleText title={t`Що каже закон`} rule={rule} />
        <RuleText
          title={deadline.bindsOtherParty ? t`Коли строк мине` : t`Якщо не встигнете`}
          rule={afterExpiry}
        />
        <RuleText title={t`Як ми рахуємо`} rule={countingRule} />
      </RuleCard>
    </Screen>
  );
}
