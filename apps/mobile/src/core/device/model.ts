export { modelName as deviceModel } from 'expo-device';
