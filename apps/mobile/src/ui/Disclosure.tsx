import { useState, type ReactElement, type ReactNode } from 'react';
import type { IconName } from './Icon';
import { SheetRow } from './SheetRow';

interface Props {
  title: string;
  icon?: IconName;
  /** Shown while collapsed. */
  preview?: string;
  /** Applies until the user toggles the row. */
  isExpandedByDefault?: boolean;
  children: ReactNode;
}

/** A row of a `Sheet` that expands and collapses `children`. */
export function Disclosure({
  preview,
  isExpandedByDefault = false,
  children,
  ...rowProps
}: Props): ReactElement {
  const [isExpanded = isExpandedByDefault, setIsExpanded] = useState<boolean>();
  return (
    <>
      <SheetRow
        {...rowProps}
        detail={isExpanded ? undefined : preview}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
