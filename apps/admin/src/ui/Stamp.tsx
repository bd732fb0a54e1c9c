import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export type Tone = 'primary' | 'warning' | 'error';

interface Props {
  /** Gives the stamp a filled background, for a status. */
  tone?: Tone;
  children: ReactNode;
}

/** A monospaced date, reference or status. */
export function Stamp({ tone, children }: Props): ReactElement {
  const fill = tone && { px: 1, py: 0.5, borderRadius: 1, color: `${tone}.main`, bgcolor: `${tone}.light` };
  return (
    <Typography variant="overline" sx={{ whiteSpace: 'nowrap', color: 'text.secondary', ...fill }}>
      {children}
    </Typography>
  );
}
