import type { TagColor } from '@bank/contract/tags';
import type { Tone } from '../../theme/colors';

const TONES: Record<TagColor, Tone> = {
  orange: 'orange',
  green: 'success',
  blue: 'info',
  purple: 'purple',
  pink: 'pink',
  teal: 'teal',
  amber: 'warning',
  grey: 'neutral',
};

export const tagTone = (color: TagColor): Tone => TONES[color];
