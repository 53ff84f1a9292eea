import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { HaulerParams } from "@/navigation/params";

export type HaulerNavigation = NativeStackNavigationProp<HaulerParams>;

export function useHaulerNavigation(): HaulerNavigation {
  return useNavigation<HaulerNavigation>();
}
