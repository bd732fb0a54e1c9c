import type { ProvisionResponse } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatDate } from '../../i18n/formatDate';
import { Banner, Button, Column, Screen, SPACING, Text, type ScrollViewHandle } from '../../ui';
import { formatEdition } from './formatEdition';
import { OfficialLinkButton } from './OfficialLinkButton';
import { OfficialText } from './OfficialText';
import { ProvisionStatusBanner } from './ProvisionStatusBanner';
import { RuleSummaries } from './RuleSummaries';
import { SourceCredit } from './SourceCredit';

/** Keeps the end of the preceding text in view, which shows that the screen has scrolled. */
const SCROLL_MARGIN = 72;

interface Props {
  provision: ProvisionResponse;
  citedHash: string | undefined;
  citedIndexes: readonly number[];
}

export function ProvisionContent({
  provision,
  citedHash = provision.hash,
  citedIndexes,
}: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollViewHandle>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const scrollTargetRef = useRef<ComponentRef<typeof View>>(null);
  const hasScrolledRef = useRef(false);

  // Paragraph indexes apply only to the wording that was cited.
  const isCitedWording = citedHash === provision.hash;
  const markedIndexes = isCitedWording ? citedIndexes : [];
  const generalNotes = provision.notes.filter((note) => note.paragraphIndex === null);
  const hasWarning = provision.status !== 'current' || generalNotes.length > 0;
  const confirmationDate = provision.confirmedAt && formatDate(provision.confirmedAt);

  function scrollToCitation(minimumOffset: number): void {
    if (!contentRef.current) return;
    scrollTargetRef.current?.measureLayout(contentRef.current, (_left, top) => {
      if (top > minimumOffset) scrollRef.current?.scrollTo({ y: top - SCROLL_MARGIN });
    });
  }

  /** A warning above the text must be read first, so the screen does not scroll past one by itself. */
  function scrollOnOpen(): void {
    if (!hasScrolledRef.current && !hasWarning) scrollToCitation(windowHeight / 2);
    hasScrolledRef.current = true;
  }

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          <Text variant="mono">{formatEdition(provision.editionDate)}</Text>
          {provision.hasNewerEdition && (
            <Banner tone="caution" message={t`Є новіша редакція акта. Звірте текст.`} />
          )}
          <OfficialLinkButton url={provision.url} />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={{ gap: SPACING.lg }}>
        <Column gap="sm">
          <Text variant="secondary">{provision.act}</Text>
          {provision.title !== '' && (
            <Text variant="heading" role="heading">
              {provision.title}
            </Text>
          )}
          <Text variant="secondary">
            {confirmationDate
              ? t`Редакцію звірено із сайтом Верховної Ради ${confirmationDate}.`
              : t`Чинність цієї редакції ще не звірено із сайтом Верховної Ради.`}
          </Text>
        </Column>
        <ProvisionStatusBanner provision={provision} isCitedWording={isCitedWording} />
        {generalNotes.map(({ text }) => (
          <Banner key={text} tone="caution" message={text} />
        ))}
        {hasWarning && markedIndexes.length > 0 && (
          <Button
            variant="text"
            icon="arrow-down"
            label={t`До цитованого місця`}
            onPress={() => scrollToCitation(0)}
          />
        )}
        <RuleSummaries rules={provision.rules} citedIndexes={markedIndexes} />
        <OfficialText
          provision={provision}
          citedIndexes={markedIndexes}
          scrollTargetRef={scrollTargetRef}
          onScrollTargetLayout={scrollOnOpen}
        />
        <SourceCredit />
      </View>
    </Screen>
  );
}
