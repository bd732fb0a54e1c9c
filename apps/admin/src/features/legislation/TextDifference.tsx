import { Box, Typography } from '@mui/material';
import { diffArrays, diffLines, type Change } from 'diff';
import { useMemo, type ReactElement } from 'react';

/** The time of a comparison grows with the square of the number of edits. */
const MAX_WORD_EDIT_COUNT = 2000;

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\d'’ʼ]+\s*|\S\s*/gu) ?? [];
}

/** Compares words or, after a major rewrite, paragraphs. jsdiff's own word mode splits Cyrillic into letters. */
function computeDifference(oldText: string, newText: string): Change[] {
  const changes = diffArrays(splitWords(oldText), splitWords(newText), {
    maxEditLength: MAX_WORD_EDIT_COUNT,
  });
  return (
    changes?.map((change) => ({ ...change, value: change.value.join('') })) ?? diffLines(oldText, newText)
  );
}

export function TextDifference({ oldText, newText }: { oldText: string; newText: string }): ReactElement {
  const changes = useMemo(() => computeDifference(oldText, newText), [oldText, newText]);
  return (
    <Typography variant="body2" sx={{ lineHeight: 1.7 }}>
      {changes.map(({ value, added, removed }, index) => {
        if (added)
          return (
            <Box key={index} component="ins" sx={{ bgcolor: 'primary.light' }}>
              {value}
            </Box>
          );
        if (removed)
          return (
            <Box key={index} component="del" sx={{ bgcolor: 'warning.light', color: 'warning.main' }}>
              {value}
            </Box>
          );
        return value;
      })}
    </Typography>
  );
}
