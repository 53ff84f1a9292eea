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

/** The notice can be in a sheet's footer, which does not scroll. */
const MAX_SUMMARY_LENGTH = 240;

function summarizeChanges(changes: readonly string[]): string {
  if (changes.length === 0) return "";
  const summary = `It now has ${changes.join(", ")}`;
  return summary.length > MAX_SUMMARY_LENGTH
    ? `${summary.slice(0, MAX_SUMMARY_LENGTH)}… `
    : `${summary}. `;
}

/** Reports a change made to a record while its editor was open. */
export function ConflictNotice({
  noun,
  baseFacts,
  currentFacts,
  onAcknowledge,
}: ConflictNoticeProps): ReactElement {
  const changes = currentFacts.filter((fact) => !baseFacts.includes(fact));
  return (
    <Notice
      tone="warn"
      icon="git-compare-outline"
      title={`This ${noun} changed while you were editing`}
      body={`${summarizeChanges(changes)}Keep what you typed and save it, or cancel to leave the ${noun} as it is.`}
      action={{ label: "Keep mine", onPress: onAcknowledge }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { width: "100%" } });
