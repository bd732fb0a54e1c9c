import { Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from './Stamp.tsx';

interface Props {
  label: string;
  tone?: Tone;
  children: ReactNode;
}

export function FolderCard({ label, tone = 'primary', children }: Props): ReactElement {
  return (
    <Stack component="section" aria-label={label} sx={{ minWidth: 0 }}>
      <Typography
        component="h2"
        variant="overline"
        sx={{
          alignSelf: 'start',
          padding: '6px 32px 6px 16px',
          borderTopLeftRadius: 6,
          clipPath: 'polygon(0 0, calc(100% - 18px) 0, 100% 100%, 0 100%)',
          color: `${tone}.main`,
          bgcolor: `${tone}.light`,
          textTransform: 'uppercase',
        }}
      >
        {label}
      </Typography>
      <Stack
        sx={{
          flexGrow: 1,
          gap: 1.5,
          p: 2,
          borderRadius: '0 6px 6px',
          bgcolor: 'background.paper',
          whiteSpace: 'pre-line',
          overflowWrap: 'break-word',
        }}
      >
        {children}
      </Stack>
    </Stack>
  );
}
