import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { guardScreen } from "@/components/CrashGuard";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";
import { DairyContext } from "@/hooks/useDairy";
import { HaulerContext, useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import type { HaulerParams } from "@/navigation/params";
import type { HaulerRuntime } from "@/runtime/haulerRuntime";
import { DeliveryScreen } from "./delivery/DeliveryScreen";
import { FirstPull } from "./FirstPull";
import { HaulerTabs } from "./HaulerTabs";
import { FinishedLoadScreen } from "./load/FinishedLoadScreen";
import { PickupScreen } from "./pickup/PickupScreen";
import { TicketScreen } from "./pickup/TicketScreen";
import { EndShiftScreen } from "./shift/EndShiftScreen";
import { ShiftSummaryScreen } from "./shift/ShiftSummaryScreen";
import { StartShiftScreen } from "./shift/StartShiftScreen";
import { SyncQueueScreen } from "./sync/SyncQueueScreen";
import { LocationExplainerSheet } from "./tracking/LocationExplainerSheet";

const Stack = createNativeStackNavigator<HaulerParams>();

/** The hauler's side of the app. It is one download, since a part fetched later would fail with no signal. */
export default function HaulerApp(): ReactElement {
  const runtime = useRuntime();
  const [hauler, setHauler] = useState<HaulerRuntime | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    if (failure !== null) return;
    runtime.hauler().then(setHauler, (error: unknown) => {
      runtime.report("hauler.open", error);
      setFailure(error instanceof Error ? error.message : "Try again.");
    });
  }, [runtime, failure]);

  useEffect(() => {
    hauler?.scanner
      .prepare()
      .catch((error: unknown) => runtime.report("scanner.prepare", error));
  }, [runtime, hauler]);

  if (hauler) {
    return (
      <HaulerContext value={hauler}>
        <HaulerStack />
      </HaulerContext>
    );
  }
  return (
    <Screen>
      {failure === null ? (
        <LoadingState label="Opening your day" />
      ) : (
        <ErrorState
          title="Your records didn’t open"
          body={failure}
          onRetry={() => setFailure(null)}
        />
      )}
    </Screen>
  );
}

function HaulerStack(): ReactElement {
  const { haul } = useHauler();
  const ready = useStore(haul, (view) => view.ready);
  const dairy = useStore(
    haul,
    useShallow((view) => view.dairy),
  );
  if (!ready) return <FirstPull />;
  return (
    <DairyContext value={dairy}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
      >
        <Stack.Screen name="Tabs" component={HaulerTabs} />
        <Stack.Screen name="Pickup" component={PickupScreen} />
        <Stack.Screen name="Ticket" component={TicketScreen} />
        {/* A swipe back would compete with the slider, which starts at the same edge. */}
        <Stack.Screen
          name="Delivery"
          component={DeliveryScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="FinishedLoad" component={FinishedLoadScreen} />
        <Stack.Screen name="StartShift" component={StartShiftScreen} />
        <Stack.Screen name="EndShift" component={EndShiftScreen} />
        <Stack.Screen name="ShiftSummary" component={ShiftSummaryScreen} />
        <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      </Stack.Navigator>
      <LocationExplainerSheet />
    </DairyContext>
  );
}
