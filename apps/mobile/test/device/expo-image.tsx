import { View } from 'react-native';
import { deviceState } from '../support/device-state';

/** `onDisk` lists what the library would have written to its plain disk cache, which is its default. */
export const imageCache = deviceState('imageCache', () => ({ onDisk: [] }));

export function Image({ source, cachePolicy = 'disk', style, ...rest }) {
  if (source && cachePolicy.includes('disk')) imageCache.onDisk.push(source.uri ?? source);
  return <View testID="image" {...rest} source={source} style={style} />;
}

Image.clearMemoryCache = async () => true;
Image.clearDiskCache = async () => {
  imageCache.onDisk = [];
  return true;
};
