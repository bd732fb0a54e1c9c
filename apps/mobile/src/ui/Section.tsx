import type { ReactElement, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="md">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
