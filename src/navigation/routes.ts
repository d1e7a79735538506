import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from './groups/account';
import type { AuthRoutes } from './groups/auth';
import type { BrowseRoutes } from './groups/browse';
import type { CatalogRoutes } from './groups/catalog';
import type { CommerceRoutes } from './groups/commerce';
import type { EditorRoutes } from './groups/editor';
import type { OutputRoutes } from './groups/output';
import type { PrintRoutes } from './groups/print';

export type TabRoutes = {
  Home: { searchText: string } | undefined;
  MyDesigns: undefined;
  Cart: undefined;
  Chat: { orderId?: string; orderNumber?: string } | undefined;
  Account: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AuthRoutes &
  BrowseRoutes &
  CatalogRoutes &
  CommerceRoutes &
  EditorRoutes &
  OutputRoutes &
  PrintRoutes;

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

export type ScreenList<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

export type TabList<Names extends keyof TabRoutes> = {
  [Name in Names]: {
    component: ComponentType<TabProps<Name>>;
    useBadgeCount?(): number;
  };
};

export function useAppNavigation() {
  return useNavigation<AppNavigation>();
}
