import { useEffect } from "react";
import { useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import { threadInView } from "@/messaging/threadInView";
import { toastMessage } from "@/messaging/toastMessage";
import { useHaulerNavigation } from "../useHaulerNavigation";

/** Shows each message from the office as a toast. A tap on that, or on a notification, opens the thread. */
export function useMessageAlerts(): void {
  const runtime = useRuntime();
  const { messenger, notifications } = useHauler();
  const navigation = useHaulerNavigation();

  useEffect(() => {
    const openThread = (): void =>
      navigation.navigate("Tabs", { screen: "Messages" }, { pop: true });
    const subscriptions = [
      messenger.onIncoming((message) => toastMessage(message, openThread)),
      notifications.onOpen(openThread),
      threadInView.subscribe((thread) => {
        if (thread)
          notifications
            .dismissAll()
            .catch((error: unknown) => runtime.report("notifications", error));
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [runtime, messenger, notifications, navigation]);
}
