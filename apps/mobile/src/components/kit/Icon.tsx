import Ionicons from '@expo/vector-icons/Ionicons';
import { useInk, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** For surfaces that are the same in both themes. */
  color?: string;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, ink = 'main', color }: Props) {
  const inkColor = useInk(ink);
  return <Ionicons name={name} size={size} color={color ?? inkColor} aria-hidden />;
}
