import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Dock } from '../components/navigation/Dock';
import { HomeScreen } from '../screens/accounts/HomeScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { DepositScreen } from '../screens/deposits/DepositScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { MoveMoneyScreen } from '../screens/movements/MoveMoneyScreen';
import { OnlyWhileFocused } from './OnlyWhileFocused';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const dock = (props: BottomTabBarProps) => <Dock {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={dock}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <OnlyWhileFocused>{children}</OnlyWhileFocused>}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="MoveMoney" getComponent={() => MoveMoneyScreen} />
      <Tab.Screen name="Deposit" getComponent={() => DepositScreen} />
      <Tab.Screen name="Cards" getComponent={() => CardsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
