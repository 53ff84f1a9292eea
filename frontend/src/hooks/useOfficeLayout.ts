import { useWindowDimensions } from "react-native";

interface OfficeLayout {
  /** The sidebar is behind a menu button, and a side panel covers its table. */
  folded: boolean;
  /** About as narrow as a phone. */
  compact: boolean;
}

export function useOfficeLayout(): OfficeLayout {
  const { width } = useWindowDimensions();
  return { folded: width < 1024, compact: width < 640 };
}
