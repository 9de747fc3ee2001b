import type { MovementKind } from '@bank/contract/movements';
import { useNavigation } from '@react-navigation/native';
import type { MovementStart } from '../../features/movements/domain/draft';

/** Goes to Move money, with its form filled in. `start` is copied, since only a new one fills it again. */
export function useOpenForm(): (kind: MovementKind, start: MovementStart) => void {
  const navigation = useNavigation();
  return (kind, start) =>
    navigation.navigate(
      'Tabs',
      { screen: 'MoveMoney', params: { kind, start: { ...start } } },
      { pop: true },
    );
}
