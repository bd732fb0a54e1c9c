import { Box, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function CardStack({ children }: { children: ReactNode }): ReactElement {
  return <Stack sx={{ gap: 3, mt: 2, minWidth: 0 }}>{children}</Stack>;
}

export function SidebarLayout({
  sidebar,
  children,
}: {
  sidebar: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: { lg: 'minmax(0, 820px) 340px' },
        columnGap: 3,
        alignItems: 'start',
      }}
    >
      {children}
      <CardStack>{sidebar}</CardStack>
    </Box>
  );
}

interface GridProps {
  minColumnWidth: number;
  rowGap?: number;
  children: ReactNode;
}

export function ResponsiveGrid({ minColumnWidth, rowGap = 0, children }: GridProps): ReactElement {
  const gridTemplateColumns = `repeat(auto-fit, minmax(min(${minColumnWidth}px, 100%), 1fr))`;
  return <Box sx={{ display: 'grid', gridTemplateColumns, columnGap: 3, rowGap }}>{children}</Box>;
}
