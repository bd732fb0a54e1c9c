import { BLANK_LINE, SIGNATURE_DATE_LINE, type DraftParagraph } from '@legal-rights/content/drafts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, SPACING, Text, TYPOGRAPHY } from '../../ui';

function PageParagraph({ style, label, text }: DraftParagraph): ReactElement {
  if (style === 'page_break')
    return (
      <Column style={styles.page_break}>
        <Divider />
      </Column>
    );
  return (
    <Text selectable variant="secondary" color="text" style={styles[style]}>
      {label !== undefined && `${label} `}
      {style === 'signature' && `${SIGNATURE_DATE_LINE}\n${BLANK_LINE} `}
      {label === undefined ? (
        text
      ) : (
        <Text variant="secondary" color="text">
          {text}
        </Text>
      )}
    </Text>
  );
}

/** The text of the DOCX file, laid out for a narrow screen. */
export function DraftPage({ paragraphs }: { paragraphs: DraftParagraph[] }): ReactElement {
  return (
    <Column>
      {paragraphs.map((paragraph, index) => (
        <PageParagraph key={index} {...paragraph} />
      ))}
    </Column>
  );
}

const { fontFamily } = TYPOGRAPHY.strong;
const HEADER_INDENT = '20%';

const styles = StyleSheet.create({
  party: { fontFamily, marginLeft: HEADER_INDENT, marginTop: SPACING.sm },
  details: { marginLeft: HEADER_INDENT },
  title: { ...TYPOGRAPHY.strong, textAlign: 'center', marginTop: SPACING.xl },
  subtitle: { fontFamily, textAlign: 'center', marginBottom: SPACING.sm },
  paragraph: { marginTop: SPACING.sm },
  heading: { fontFamily, marginTop: SPACING.lg },
  item: { marginTop: SPACING.xs },
  signature: { marginTop: SPACING.xl, lineHeight: SPACING.xxl },
  page_break: { marginVertical: SPACING.xl, marginHorizontal: -SPACING.lg },
});
