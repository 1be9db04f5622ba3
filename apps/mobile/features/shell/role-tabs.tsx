import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { CountBadge } from "@/components/ui/count-badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface TabDefinition {
  /** The route's file name in the role's `(tabs)` directory. */
  name: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

interface RoleTabsProps {
  tabs: TabDefinition[];
  /** A raised button after the last tab. */
  action?: ReactNode;
}

function TabBar({ tabs, action, state, navigation, insets }: RoleTabsProps & BottomTabBarProps) {
  return (
    <View
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-1 flex-row">
        {tabs.map(({ name, label, icon, badgeCount = 0 }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? "accent-text" : "foreground-muted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              containerStyle={{ flex: 1 }}
              className="h-16 items-center justify-center gap-1"
            >
              <Icon name={icon} color={color} />
              <Text variant="tab" color={color} numberOfLines={1}>
                {label}
              </Text>
              <CountBadge count={badgeCount} className="absolute left-1/2 top-1.5 ml-1" />
            </Touchable>
          );
        })}
      </View>
      {action}
    </View>
  );
}

export function RoleTabs({ tabs, action }: RoleTabsProps) {
  // The tab bar covers the bottom inset, so its screens must not pad for it again.
  const screenInsets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
      tabBar={(props) => <TabBar tabs={tabs} action={action} {...props} />}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} />
      ))}
    </Tabs>
  );
}
