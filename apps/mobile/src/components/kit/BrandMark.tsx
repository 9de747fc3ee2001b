import { Image } from 'react-native';
import tile from 'brand-tile.png';

export function BrandMark({ size }: { size: number }) {
  return <Image source={tile} aria-hidden style={{ width: size, height: size }} />;
}
