import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { type ColorName, colors, sizes } from '@/theme/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'onSurface', size = sizes.icon }: IconProps): ReactElement {
  return renderGlyph({ name, color: colors[color], size });
}

/** Also Paper's icon renderer. Paper's type for `name` is `string`. */
export function renderGlyph(props: { name: string; color?: string; size: number }): ReactElement {
  return (
    <Ionicons aria-hidden name={props.name as IconName} color={props.color} size={props.size} />
  );
}
