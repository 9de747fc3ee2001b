import type { MovementKind } from '@bank/contract/movements';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { MovementStart } from '../features/movements/domain/draft';

export type TabRoutes = Record<'Home' | 'Deposit' | 'Cards' | 'More', undefined> & {
  MoveMoney: { kind?: MovementKind; start?: MovementStart } | undefined;
};

/** The stack's screens and their parameters. Each area adds its own, in its `routes.ts`. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

export type StackRoutes = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<StackRoutes, Name>;

/** Functions, so that a screen's code loads when it is first opened. */
export type Screens = { [Name in keyof Routes]?: () => ComponentType<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes the routes' types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends StackRoutes {}
  }
}
