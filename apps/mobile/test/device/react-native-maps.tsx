import { Platform, View } from 'react-native';
import { expoConfig } from './expo-constants';

export const Marker = (props) => <View testID="marker" {...props} />;

export default function MapView(props) {
  if (Platform.OS === 'android' && !expoConfig.extra.hasMapKey) throw new Error('API key not found');
  return <View testID="map" {...props} />;
}
