import { listProducers, type Farm } from "@milkshed/domain/endpoints/masters";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useServerData } from "@/hooks/useServerData";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { themedStyles } from "@/hooks/useTheme";
import { useCall } from "@/hooks/useUser";
import { SearchBox } from "./SearchBox";

interface ProducerPickerProps {
  label?: string;
  onPick: (producer: Farm) => void;
  excludeIds?: readonly string[];
  autoFocus?: boolean;
}

const SHOWN = 6;

/** Finds an active producer by name or number. Enter picks the first match. */
export function ProducerPicker({
  label = "Find a producer",
  onPick,
  excludeIds = [],
  autoFocus,
}: ProducerPickerProps): ReactElement {
  const styles = useStyles();
  const call = useCall();
  const { run } = useSingleFlight();
  const [typed, setTyped] = useState("");

  const filter = {
    status: "active",
    limit: SHOWN + excludeIds.length,
  } as const;
  const offered = ({ id }: Farm): boolean => !excludeIds.includes(id);
  const { data, error } = useServerData(
    listProducers,
    typed.trim() ? { query: { ...filter, q: typed } } : null,
    ["masters"],
    { keepPrevious: true },
  );
  const matches = data?.producers.filter(offered).slice(0, SHOWN);

  function pick(producer: Farm): void {
    setTyped("");
    onPick(producer);
  }

  // Enter can come before the matches for the last letters have.
  async function pickFirst(q: string): Promise<void> {
    if (!q.trim()) return;
    const { producers } = await call(listProducers, {
      query: { ...filter, q },
    });
    const first = producers.find(offered);
    if (first) pick(first);
  }

  return (
    <View>
      <SearchBox
        label={label}
        placeholder="Name or producer number"
        autoFocus={autoFocus}
        value={typed}
        onChange={setTyped}
        onSubmit={(q) => void run(() => pickFirst(q))}
        hideLabel={false}
        style={styles.search}
      />
      {matches?.map((producer) => (
        <Touchable
          key={producer.id}
          onPress={() => pick(producer)}
          style={styles.match}
          hoverStyle={styles.hovered}
        >
          <Txt variant="strong" numberOfLines={1} style={styles.name}>
            {producer.name}
          </Txt>
          <Txt variant="small" tone="soft" tabular>
            {producer.producerNo}
          </Txt>
        </Touchable>
      ))}
      {matches?.length === 0 && (
        <Txt role="status" variant="small" tone="soft">
          {data?.producers.length
            ? "That producer is already chosen."
            : "No active producer has that name or number."}
        </Txt>
      )}
      <FieldError message={error?.message} />
    </View>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    search: { marginBottom: space.xs },
    match: {
      minHeight: m.target,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: space.md,
      borderRadius: radius.chip,
    },
    hovered: { backgroundColor: p.well },
    name: { flex: 1 },
  }),
);
