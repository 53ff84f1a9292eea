import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { HaulerParams } from "@/navigation/params";

export type StackNavigation = Pick<
  NativeStackNavigationProp<HaulerParams>,
  "canGoBack" | "goBack" | "replace"
>;

/** Goes back, or to Today where a reload has left nothing to go back to. */
export function leave(navigation: StackNavigation): void {
  if (navigation.canGoBack()) navigation.goBack();
  else navigation.replace("Tabs");
}
