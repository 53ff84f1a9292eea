import { getExpectedPounds } from "@milkshed/domain/endpoints/routes";
import { formatLbs, joinWithDots, plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Caption } from "@/components/Caption";
import { FieldError } from "@/components/FieldError";
import { IconButton } from "@/components/IconButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { ProducerPicker } from "@/components/office/ProducerPicker";
import { useServerData } from "@/hooks/useServerData";
import type { PlannedStop } from "./routeForm";

interface StopsEditorProps {
  stops: PlannedStop[];
  onChange: (stops: PlannedStop[]) => void;
  error?: string;
}

/** Adds, orders and removes a route's stops, with the pounds that they usually give. */
export function StopsEditor({
  stops,
  onChange,
  error,
}: StopsEditorProps): ReactElement {
  const producerIds = stops.map(({ producerId }) => producerId).sort();
  const { data } = useServerData(
    getExpectedPounds,
    { body: { producerIds } },
    [],
    { keepPrevious: true },
  );
  const usual = (id: string): number => data?.expectedLbs[id] ?? 0;
  const total = producerIds.reduce((sum, id) => sum + usual(id), 0);

  const without = (stop: PlannedStop): PlannedStop[] =>
    stops.filter((other) => other !== stop);
  function moveTo(stop: PlannedStop, index: number): void {
    const reordered = without(stop);
    reordered.splice(index, 0, stop);
    onChange(reordered);
  }

  return (
    <>
      <ProducerPicker
        label="Add a stop"
        excludeIds={producerIds}
        onPick={({ id, name, producerNo }) =>
          onChange([
            ...stops,
            { producerId: id, producerName: name, producerNo },
          ])
        }
      />
      <FieldError message={error} />
      {stops.length > 0 && (
        <Caption>
          {joinWithDots(
            plural(stops.length, "stop"),
            total > 0 && `about ${formatLbs(total)}`,
          )}
        </Caption>
      )}
      {stops.map((stop, index) => {
        const { producerId, producerName: name } = stop;
        return (
          <ListRow
            flush
            key={producerId}
            leading={<IconChip text={String(index + 1)} />}
            title={name}
            subtitle={joinWithDots(
              stop.producerNo,
              usual(producerId) > 0 &&
                `usually ${formatLbs(usual(producerId))}`,
            )}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onPress={() => moveTo(stop, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${name} down`}
                  disabled={index === stops.length - 1}
                  onPress={() => moveTo(stop, index + 1)}
                />
                <IconButton
                  icon="close"
                  tone="danger"
                  label={`Remove ${name}`}
                  onPress={() => onChange(without(stop))}
                />
              </View>
            }
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
