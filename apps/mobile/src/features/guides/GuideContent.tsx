import { findMatchingActions } from '@legal-rights/content/actions';
import { findGuides, getGuideCitations, type Guide } from '@legal-rights/content/guides';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner, Disclosure, FolderCard, Sheet, Text } from '../../ui';
import { ActionRows, hasActions } from '../actions/ActionRows';
import { HotlineRow } from '../hotlines/HotlineRow';
import { GuideRows } from './GuideRows';
import { CollapsibleGuideSection, GuideSection } from './GuideSection';
import { useGuideChanges } from './useGuideChanges';

/** What to do first is always expanded, as are the wartime rules, which take precedence over the rest. */
export const GuideContent = observer(function GuideContent({ guide }: { guide: Guide }): ReactElement {
  const changes = useGuideChanges();
  const { sources, immediateSteps, isUrgent } = guide;
  const isChanged = getGuideCitations(guide).some((citation) => changes.isChanged(citation));
  const actions = findMatchingActions({ guideId: guide.id });
  const phraseProps = {
    label: t`Що сказати`,
    icon: 'message-outline',
    items: guide.phrases.map((phrase) => ({ ...phrase, text: `«${phrase.text.replace(/\.$/, '')}»` })),
    sources,
  } as const;
  const stepProps = {
    icon: 'format-list-checks',
    items: guide.steps,
    sources,
    firstNumber: immediateSteps.length + 1,
  } as const;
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
      {isUrgent && <GuideSection {...phraseProps} variant="strong" />}
      <GuideSection
        label={t`Головне`}
        icon="information-outline"
        items={[guide.summary]}
        sources={sources}
        variant={isUrgent ? 'body' : 'strong'}
      />
      <GuideSection
        label={t`Воєнний стан`}
        icon="alert-outline"
        tone="caution"
        items={guide.wartimeRules}
        sources={sources}
      />
      {!isUrgent && <GuideSection {...stepProps} label={t`Що робити`} />}
      <FolderCard label={t`Докладніше`} isPadded={false}>
        <Sheet>
          {isUrgent ? (
            <CollapsibleGuideSection {...stepProps} label={t`Що далі`} />
          ) : (
            <CollapsibleGuideSection {...phraseProps} />
          )}
          <CollapsibleGuideSection
            label={t`Що вони можуть`}
            icon="check"
            items={guide.permitted}
            sources={sources}
          />
          <CollapsibleGuideSection
            label={t`Чого вони не можуть`}
            icon="cancel"
            items={guide.prohibited}
            sources={sources}
          />
          <CollapsibleGuideSection
            label={t`Строки`}
            icon="timer-sand"
            items={guide.deadlines}
            sources={sources}
          />
          {hasActions(actions) && (
            <Disclosure title={t`Розрахунки й заяви`} icon="toolbox-outline">
              <ActionRows actions={actions} />
            </Disclosure>
          )}
          <Disclosure title={t`Куди дзвонити`} icon="phone-outline">
            {guide.hotlineIds.map((hotlineId) => (
              <HotlineRow key={hotlineId} hotlineId={hotlineId} />
            ))}
          </Disclosure>
          <Disclosure title={t`Схожі ситуації`} icon="folder-multiple-outline">
            <GuideRows guides={findGuides(guide.relatedGuideIds)} />
          </Disclosure>
        </Sheet>
      </FolderCard>
      <Text variant="secondary">
        {t`Пам’ятку склав ШІ за текстом закону. Пункти без посилання — практичні поради, а не норми. Це правова інформація, яка не замінює адвоката.`}
      </Text>
    </>
  );
});
