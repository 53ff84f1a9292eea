import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Notice } from "@/components/Notice";

interface ConflictNoticeProps {
  /** The kind of record, such as "ticket". */
  noun: string;
  /** The record's values before and after the other change, as phrases that follow "It now has". */
  baseFacts: readonly string[];
  currentFacts: readonly string[];
  onAcknowledge: () => void;
}

/** Reports a change made to a record while its editor was open. */
export function ConflictNotice({
  noun,
  baseFacts,
  currentFacts,
  onAcknowledge,
}: ConflictNoticeProps): ReactElement {
  const changes = currentFacts.filter((fact) => !baseFacts.includes(fact));
  const summary =
    changes.length > 0 ? `It now has ${changes.join(", ")}. ` : "";
  return (
    <Notice
      tone="warn"
      icon="git-compare-outline"
      title={`This ${noun} changed while you were editing`}
      body={`${summary}Keep what you typed and save it, or cancel to leave the ${noun} as it is.`}
      action={{ label: "Keep mine", onPress: onAcknowledge }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { width: "100%" } });
