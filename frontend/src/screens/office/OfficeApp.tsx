import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import type { OfficeParams } from "@/navigation/params";
import { ExportScreen } from "./export/ExportScreen";
import { OfficeMenu } from "./frame/OfficeMenu";
import { OfficeProviders } from "./frame/OfficeProviders";
import { PageFrame } from "./frame/PageFrame";
import { InboxScreen } from "./inbox/InboxScreen";
import { LoadsScreen } from "./loads/LoadsScreen";
import { LiveMapScreen } from "./map/LiveMapScreen";
import { MastersScreen } from "./masters/MastersScreen";
import { RoutesScreen } from "./routes/RoutesScreen";
import { TicketsScreen } from "./tickets/TicketsScreen";

const Pages = createBottomTabNavigator<OfficeParams>();

export default function OfficeApp(): ReactElement {
  const { folded } = useOfficeLayout();
  return (
    <OfficeProviders>
      <Pages.Navigator
        backBehavior="fullHistory"
        tabBar={(bar) => <OfficeMenu {...bar} />}
        screenLayout={({ children }) => <PageFrame>{children}</PageFrame>}
        screenOptions={{
          headerShown: false,
          tabBarPosition: folded ? "top" : "left",
        }}
      >
        <Pages.Screen name="LiveMap" component={LiveMapScreen} />
        <Pages.Screen name="Loads" component={LoadsScreen} />
        <Pages.Screen name="Tickets" component={TicketsScreen} />
        <Pages.Screen name="Inbox" component={InboxScreen} />
        <Pages.Screen name="Routes" component={RoutesScreen} />
        <Pages.Screen name="Masters" component={MastersScreen} />
        <Pages.Screen name="Export" component={ExportScreen} />
      </Pages.Navigator>
    </OfficeProviders>
  );
}
