import { act } from '@testing-library/react-native';
import { setConnected } from '../device/@react-native-community+netinfo';

export async function setOffline(api, offline) {
  api.offline = offline;
  await act(async () => setConnected(!offline));
}
