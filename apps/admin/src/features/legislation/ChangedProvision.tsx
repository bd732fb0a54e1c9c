import type { OutdatedContent } from '@legal-rights/contracts/legislationReport';
import ExpandMoreIcon from '@mui/icons-material/ExpandMore';
import { Accordion, AccordionDetails, AccordionSummary, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { TextDifference } from './TextDifference.tsx';

const KIND_LABELS: Record<string, string> = {
  guides: 'Інструкція',
  deadlines: 'Строк',
  drafts: 'Шаблон',
  checklists: 'Перевірка документа',
};

function describeContent({ kind, title }: OutdatedContent): string {
  return kind === 'annotations' ? 'Пояснення простими словами' : `${KIND_LABELS[kind] ?? kind} «${title}»`;
}

function describeChange({ oldText, newText }: OutdatedContent): string {
  if (newText === null) return 'Норма втратила чинність.';
  if (oldText === null) return 'Попередньої редакції немає на сервері, тому показано лише чинний текст.';
  return 'Вилучене закреслено, додане підкреслено.';
}

/** `contents` were written from the same wording of one provision. */
export function ChangedProvision({ contents }: { contents: OutdatedContent[] }): ReactElement {
  const change = contents[0]!;
  const newText = change.newText ?? '';
  return (
    <Accordion disableGutters slotProps={{ transition: { unmountOnExit: true } }}>
      <AccordionSummary expandIcon={<ExpandMoreIcon />}>
        <Stack component="span">
          <Typography component="span" sx={{ fontWeight: 600 }}>
            {change.citationLabel}
          </Typography>
          <Typography component="span" variant="body2" color="textSecondary">
            {contents.map(describeContent).join(' · ')}
          </Typography>
        </Stack>
      </AccordionSummary>
      <AccordionDetails>
        <Typography gutterBottom component="p" variant="overline" color="textSecondary">
          {describeChange(change)}
        </Typography>
        <TextDifference oldText={change.oldText ?? newText} newText={newText} />
      </AccordionDetails>
    </Accordion>
  );
}
