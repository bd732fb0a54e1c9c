import type { CitedText } from '@legal-rights/contracts/admin/reports';
import { Button, Link, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatDate } from '../../i18n/formats.ts';
import { Stamp } from '../../ui/Stamp.tsx';

export function CitedProvision({ citation }: { citation: CitedText }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, url, editionDate, isSuperseded, paragraphIndexes } = citation;
  const paragraphs = citation.paragraphs.map((text, index) => ({
    text,
    index,
    isCited: paragraphIndexes.length === 0 || paragraphIndexes.includes(index),
  }));
  return (
    <Stack sx={{ gap: 1, alignItems: 'start' }}>
      <Stack direction="row" sx={{ gap: 1.5, alignItems: 'center', flexWrap: 'wrap' }}>
        <Link href={url} target="_blank" sx={{ fontWeight: 600 }}>
          {label}
        </Link>
        <Stamp>редакція від {formatDate(editionDate)}</Stamp>
        {isSuperseded && <Stamp tone="warning">Текст відтоді змінився</Stamp>}
      </Stack>
      {paragraphs.length === 0 && (
        <Typography variant="body2" color="textSecondary">
          Цієї редакції немає на сервері. Відкрийте офіційний текст за посиланням.
        </Typography>
      )}
      {paragraphs
        .filter(({ isCited }) => isCited || isExpanded)
        .map(({ text, index, isCited }) => (
          <Typography
            key={index}
            variant="body2"
            sx={{ pl: 1.5, borderLeft: 3, borderColor: isCited ? 'primary.main' : 'transparent' }}
          >
            {text}
          </Typography>
        ))}
      {paragraphs.some(({ isCited }) => !isCited) && (
        <Button size="small" onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Лише процитоване' : 'Показати весь текст'}
        </Button>
      )}
    </Stack>
  );
}
