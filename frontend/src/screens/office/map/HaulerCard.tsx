import type { FleetHauler, Journey } from "@milkshed/domain/endpoints/fleet";
import { formatLbs, joinWithDots, plural } from "@milkshed/domain/format";
import { getUndeliveredLbs } from "@milkshed/domain/loads";
import { SECOND } from "@milkshed/domain/time";
import {
  type KeyboardEvent,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { IconButton } from "@/components/IconButton";
import { isDialogOpen } from "@/components/office/isDialogOpen";
import { ProgressBar } from "@/components/ProgressBar";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useNow } from "@/hooks/useNow";
import { useOpenPage } from "@/hooks/usePageParams";
import { themedStyles } from "@/hooks/useTheme";
import { AbandonShift } from "../loads/AbandonShift";
import { ago, fleetLooks, nameOf, routeProgress } from "./fleetWords";

interface HaulerCardProps {
  hauler: FleetHauler;
  journey: Journey | undefined;
  clockOffset: number;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** The selected hauler, over the map. It takes the keyboard's focus and gives it back. */
export function HaulerCard({
  hauler,
  journey,
  clockOffset,
  onClose,
  style,
}: HaulerCardProps): ReactElement {
  const styles = useStyles();
  const openPage = useOpenPage();
  const now = useNow(SECOND) + clockOffset;
  const card = useRef<View>(null);
  const opener = useRef<Element>(null);
  const { load, at, status } = hauler;
  const isUnreachable = status === "no_signal" || status === "location_off";
  const aboard = load ? getUndeliveredLbs(load) : 0;

  useLayoutEffect(() => {
    opener.current ??= document.activeElement;
    card.current?.focus();
  }, []);

  function close(): void {
    if (opener.current instanceof HTMLElement) opener.current.focus();
    onClose();
  }

  const keys: object = {
    onKeyDownCapture({ key }: KeyboardEvent) {
      if (key === "Escape" && !isDialogOpen()) close();
    },
  };

  return (
    <View
      ref={card}
      role="region"
      aria-label={nameOf(hauler)}
      tabIndex={-1}
      style={[styles.card, style]}
      {...keys}
    >
      <View style={styles.head}>
        <View style={styles.grow}>
          <Txt variant="strong">{nameOf(hauler)}</Txt>
          <Txt variant="small" tone="soft">
            {at ? `Last ping ${ago(at, now)}` : "No ping yet on this shift"}
          </Txt>
        </View>
        <IconButton
          icon="close"
          label="Close"
          tone="soft"
          onPress={close}
          style={styles.close}
        />
      </View>
      <View>
        <View style={styles.row}>
          <Txt variant="stat" style={styles.grow}>
            {load ? formatLbs(aboard) : "No load"}
          </Txt>
          <StatusPill {...fleetLooks[hauler.status]} />
        </View>
        <Txt variant="small" tone="soft" style={styles.detail}>
          {journey &&
            joinWithDots(
              load && plural(journey.ticketCount, "ticket"),
              journey.route ? routeProgress(journey.route) : "No route",
            )}
        </Txt>
      </View>
      <ProgressBar
        label={`${formatLbs(aboard)} of ${formatLbs(hauler.capacityLbs)}`}
        total={hauler.capacityLbs}
        segments={[{ value: aboard }]}
      />
      <View style={styles.row}>
        <ActionButton
          label="Message"
          icon="chatbubble-outline"
          onPress={() => openPage("Inbox", { hauler: hauler.haulerId })}
          style={styles.action}
        />
        {load && (
          <ActionButton
            label="Open load"
            variant="outline"
            onPress={() => openPage("Loads", { load: load.id })}
          />
        )}
      </View>
      {isUnreachable && (
        <AbandonShift shiftId={hauler.shiftId} haulerName={hauler.name} />
      )}
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    card: {
      gap: space.md,
      padding: space.lg,
      borderRadius: radius.card,
      backgroundColor: p.card,
      boxShadow: `0 10px 28px ${p.shadowDeep}`,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    head: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
    close: { marginTop: -space.sm, marginRight: -space.sm },
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    grow: { flex: 1 },
    action: { flexGrow: 1 },
    // Holds its place while the route is fetched.
    detail: { minHeight: 18 },
  }),
);
