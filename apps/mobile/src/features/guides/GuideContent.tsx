import { findGuides, getGuideCitations, type Guide } from '@legal-rights/content/guides';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner, FolderCard, Section, Sheet, Text } from '../../ui';
import { MatchingActions } from '../actions/MatchingActions';
import { HotlineRow } from '../hotlines/HotlineRow';
import { GuideRows } from './GuideRows';
import { GuideSection } from './GuideSection';
import { useGuideChanges } from './useGuideChanges';

export const GuideContent = observer(function GuideContent({ guide }: { guide: Guide }): ReactElement {
  const changes = useGuideChanges();
  const { sources, immediateSteps } = guide;
  const isChanged = getGuideCitations(guide).some((citation) => changes.isChanged(citation));
  const phrases = guide.phrases.map((phrase) => ({ ...phrase, text: `«${phrase.text.replace(/\.$/, '')}»` }));
  const phraseSection = (
    <GuideSection
      label={t`Що сказати`}
      icon="message-outline"
      items={phrases}
      sources={sources}
      variant="strong"
    />
  );
  return (
    <>
      <Text variant="title" role="heading">
        {guide.title}
      </Text>
      {isChanged && (
        <Banner
          tone="caution"
          title={t`Закон змінився`}
          message={t`Пам’ятку складено за іншою редакцією. Звірте позначені пункти з чинним текстом.`}
        />
      )}
      <GuideSection
        label={t`Просто зараз`}
        icon="clock-alert-outline"
        items={immediateSteps}
        sources={sources}
        firstNumber={1}
      />
      {guide.isUrgent && phraseSection}
      <GuideSection
        label={t`Головне`}
        icon="information-outline"
        items={[guide.summary]}
        sources={sources}
        variant="strong"
      />
      <GuideSection
        label={t`Воєнний стан`}
        icon="alert-outline"
        tone="caution"
        items={guide.wartimeRules}
        sources={sources}
      />
      <GuideSection
        label={guide.isUrgent ? t`Що далі` : t`Що робити`}
        icon="format-list-checks"
        items={guide.steps}
        sources={sources}
        firstNumber={immediateSteps.length + 1}
      />
      {!guide.isUrgent && phraseSection}
      <GuideSection label={t`Що вони можуть`} icon="check" items={guide.permitted} sources={sources} />
      <GuideSection label={t`Чого вони не можуть`} icon="cancel" items={guide.prohibited} sources={sources} />
      <GuideSection
        label={t`Строки`}
        icon="calendar-clock-outline"
        tone="caution"
        items={guide.deadlines}
        sources={sources}
      />
      <MatchingActions guideId={guide.id} />
      <FolderCard label={t`Куди дзвонити`} icon="phone-outline" isPadded={false}>
        <Sheet>
          {guide.hotlineIds.map((hotlineId) => (
            <HotlineRow key={hotlineId} hotlineId={hotlineId} />
          ))}
        </Sheet>
      </FolderCard>
      <Section title={t`Схожі ситуації`}>
        <Sheet>
          <GuideRows guides={findGuides(guide.relatedGuideIds)} />
        </Sheet>
      </Section>
      <Text variant="secondary">
        {t`Пам’ятку склав ШІ за текстом закону. Пункти без посилання — практичні поради, а не норми. Це правова інформація, яка не замінює адвоката.`}
      </Text>
    </>
  );
});
