import { ticketFlagLabels } from "@milkshed/domain/ticket-flags";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Notice } from "@/components/Notice";
import { useDairy } from "@/hooks/useDairy";
import { describeChange } from "../historyWords";
import type { Sighting } from "./useSighting";

/** What has happened to a ticket since the reviewer opened it. */
export function ChangedNotice({
  ticket,
  seen,
  acknowledge,
}: Sighting): ReactElement {
  const wording = {
    ...useDairy(),
    stickUnit: ticket.tank.stickUnit,
    names: ticket.names,
  };
  const changes = ticket.history
    .slice(seen.history.length)
    .map((change) => describeChange(change, wording))
    .flatMap(({ title, details }) => [title, ...details]);
  const flags = ticket.flags
    .filter((flag) => !seen.flags.includes(flag))
    .map((flag) => `New flag: ${ticketFlagLabels[flag]}`);
  return (
    <Notice
      icon="refresh"
      title="This ticket just changed"
      body={[...changes, ...flags].join("\n")}
      action={{ label: "Got it", onPress: acknowledge }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { width: "100%" } });
