import { findMatchingGuides, findUrgentGuide, getImmediateSteps } from '@legal-rights/content/guides';
import type { HotlineId } from '@legal-rights/content/hotlines';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet, SPACING } from '../../ui';
import { ImmediateSteps } from '../answers/ImmediateSteps';
import { HotlineRow } from '../hotlines/HotlineRow';
import { AllGuidesRow } from './AllGuidesRow';
import { GuideRows } from './GuideRows';

/** Help for a question that has no answer. It needs no network, account or quota. */
export function GuideSuggestions({ question }: { question: string }): ReactElement {
  const urgentGuide = useMemo(() => findUrgentGuide(question), [question]);
  const guides = useMemo(() => findMatchingGuides(question), [question]);
  const hotlineIds = new Set<HotlineId>(urgentGuide?.hotlineIds.slice(0, 1)).add('legal_aid');
  return (
    <Sheet>
      {urgentGuide && (
        <View style={styles.steps}>
          <ImmediateSteps steps={getImmediateSteps(urgentGuide)} />
        </View>
      )}
      {guides.length > 0 ? <GuideRows isLabelled guides={guides} /> : <AllGuidesRow />}
      {[...hotlineIds].map((hotlineId) => (
        <HotlineRow key={hotlineId} hotlineId={hotlineId} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ steps: { padding: SPACING.lg } });
