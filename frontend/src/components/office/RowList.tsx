import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Panel } from "@/components/Panel";

/** Rows with lines between them, flush with the panel or sheet that they are in. */
export function RowList({ children }: PropsWithChildren): ReactElement {
  return (
    <Panel divided style={styles.flush}>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0, paddingVertical: 0, boxShadow: "none" },
});
