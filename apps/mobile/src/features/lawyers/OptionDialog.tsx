import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog, Sheet, SheetRow } from '../../ui';

interface Props<Value> {
  title: string;
  /** An undefined `value` removes the filter. */
  options: { value: Value | undefined; label: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
  onDismiss: () => void;
  /** Shown above the options. */
  children?: ReactNode;
}

export function OptionDialog<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
  children,
}: Props<Value>): ReactElement {
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      {children}
      <View role="radiogroup" aria-label={title}>
        <Sheet isFullBleed>
          {options.map(({ value, label }) => (
            <SheetRow
              key={label}
              title={label}
              isChecked={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          ))}
        </Sheet>
      </View>
    </Dialog>
  );
}
