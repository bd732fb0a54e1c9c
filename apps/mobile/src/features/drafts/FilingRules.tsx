import { calculateCourtFee, SUBSISTENCE_MINIMUM, type Draft } from '@legal-rights/content/drafts';
import { formatAmount } from '@legal-rights/content/fines';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Text } from '../../ui';
import { RuleText } from '../actions/RuleCard';
import { useToday } from '../actions/useToday';

function FeeText({ draft }: { draft: Draft }): ReactElement {
  const currentYear = useToday().slice(0, 4);
  const budgetYear = String(SUBSISTENCE_MINIMUM.year);
  return (
    <RuleText title={t`Скільки коштує`} rule={draft.filing.fee}>
      {draft.feeRates.map(({ label, multiplier }) => {
        const rate = String(multiplier).replace('.', ',');
        const amount = formatAmount(calculateCourtFee(multiplier));
        return (
          <Text
            key={label}
            variant="secondary"
          >{t`${label}: ${rate} прожиткового мінімуму для працездатних осіб на 1 січня. У ${budgetYear} році — ${amount} грн.`}</Text>
        );
      })}
      {draft.feeRates.length > 0 && currentYear !== budgetYear && (
        <Text
          variant="secondary"
          color="cautionText"
        >{t`Суми на ${currentYear} рік у застосунку немає: уточніть її в суді перед оплатою.`}</Text>
      )}
    </RuleText>
  );
}

export function FilingRules({ draft }: { draft: Draft }): ReactElement {
  return (
    <>
      <RuleText title={t`Куди`} rule={draft.filing.destination} />
      <RuleText title={t`Коли`} rule={draft.filing.timing} />
      <RuleText title={t`Що додати`} rule={draft.filing.attachments} />
      <FeeText draft={draft} />
    </>
  );
}
