import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useSyncToasts } from '@/hooks/useSyncToasts';
import { useAccountSync } from '@/queries/account';
import { useFavouritesSync } from '@/queries/favourites';
import { createThemedStyles } from '@/theme';
import { accountTabs } from './groups/account';
import { browseTabs } from './groups/browse';
import { commerceTabs } from './groups/commerce';
import type { TabList, TabRoutes } from './routes';
import { TabBarItem } from './TabBarItem';

const Tabs = createBottomTabNavigator<TabRoutes>();
const tabs: TabList<keyof TabRoutes> = { ...browseTabs, ...commerceTabs, ...accountTabs };
const tabNames = Object.keys(tabs) as (keyof TabRoutes)[];

export function MemberTabs() {
  const styles = useStyles();
  useAccountSync();
  useFavouritesSync();
  useSyncToasts();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation, insets }) => (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {tabNames.map((name, index) => (
            <TabBarItem
              key={name}
              name={name}
              isSelected={index === state.index}
              useBadgeCount={tabs[name].useBadgeCount}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      )}
    >
      {tabNames.map(name => (
        <Tabs.Screen key={name} name={name} component={tabs[name].component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.surfaceControl,
    backgroundColor: colors.surfaceCard,
  },
}));
