import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { type ColorName, useColors } from '../../theme';

export type IconName = IoniconsIconName;

type WithoutOutline<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** The name of an icon that also has an `-outline` variant. */
export type FilledIconName = Extract<IconName, WithoutOutline<IconName>>;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'onSurface' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
