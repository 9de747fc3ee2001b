import type { MovementKind } from '@bank/contract/movements';
import { useNavigation } from '@react-navigation/native';
import type { MovementStart } from '../../features/movements/domain/draft';

/** Goes to Move money, with its form filled in. */
export function useOpenForm(): (kind: MovementKind, start: MovementStart) => void {
  const navigation = useNavigation();
  return (kind, start) =>
    navigation.navigate('Tabs', { screen: 'MoveMoney', params: { kind, start } }, { pop: true });
}
