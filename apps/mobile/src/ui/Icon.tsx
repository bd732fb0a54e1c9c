import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorName } from './palette';
import { useColors } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, color = 'primary', size = 24 }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
