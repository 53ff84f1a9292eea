import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { guardScreen } from "@/components/CrashGuard";
import { Icon } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { columnWidth, space } from "@/constants/metrics";
import { fonts } from "@/constants/typography";
import { useHauler } from "@/hooks/useHauler";
import { themedStyles } from "@/hooks/useTheme";
import type { HaulerTabParams } from "@/navigation/params";
import { LoadScreen } from "./load/LoadScreen";
import { MessagesScreen } from "./messages/MessagesScreen";
import { useMessageAlerts } from "./messages/useMessageAlerts";
import { RouteScreen } from "./route/RouteScreen";
import { useRouteAlerts } from "./route/useRouteAlerts";
import { SettingsScreen } from "./settings/SettingsScreen";
import { TodayScreen } from "./today/TodayScreen";

const Tabs = createBottomTabNavigator<HaulerTabParams>();

const BAR_HEIGHT = 68;

const icons = {
  Today: { on: "home", off: "home-outline" },
  Route: { on: "trail-sign", off: "trail-sign-outline" },
  Load: { on: "water", off: "water-outline" },
  Messages: { on: "chatbubbles", off: "chatbubbles-outline" },
  Settings: { on: "settings", off: "settings-outline" },
} as const;

export function HaulerTabs(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const unread = useStore(
    useHauler().messenger.store,
    (thread) => thread.unread,
  );
  useMessageAlerts();
  useRouteAlerts();

  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarAccessibilityLabel:
          name === "Messages" && unread > 0
            ? `Messages, ${unread} unread`
            : name,
        tabBarStyle: [
          styles.bar,
          {
            height: BAR_HEIGHT + insets.bottom,
            paddingHorizontal: Math.max(0, (width - columnWidth) / 2),
          },
        ],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={icons[name][focused ? "on" : "off"]}
            size={25}
            tone={focused ? "link" : "soft"}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <Txt
            variant="tag"
            tone={focused ? "link" : "soft"}
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {name}
          </Txt>
        ),
      })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen
        name="Route"
        component={RouteScreen}
        listeners={({ navigation }) => ({
          // The tab leads to the route in hand, whichever one it showed last.
          tabPress(event) {
            event.preventDefault();
            navigation.navigate("Route", { routeId: undefined });
          },
        })}
      />
      <Tabs.Screen name="Load" component={LoadScreen} />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          tabBarBadge: unread > 99 ? "99+" : unread || undefined,
          tabBarBadgeStyle: styles.badge,
        }}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    bar: { paddingTop: space.xs, elevation: 0 },
    // "Messages" needs the whole of its fifth of a small phone.
    label: { marginHorizontal: -space.sm },
    badge: { fontFamily: fonts.semibold, color: p.onAlarm },
  }),
);
