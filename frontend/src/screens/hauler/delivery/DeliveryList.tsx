import { formatLbs, joinWithDots } from "@milkshed/domain/format";
import { formatTime } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Txt } from "@/components/Txt";
import { syncLooks } from "@/constants/statuses";
import { mayCorrect, standing } from "@/day/loads";
import { plantName } from "@/day/names";
import { useHaul } from "@/hooks/useHauler";
import type { LoadView } from "@/sync/views";

interface DeliveryListProps {
  load: LoadView;
  onCorrect: (deliveryId: string) => void;
}

/** The parts of a load that have been unloaded. */
export function DeliveryList({
  load,
  onCorrect,
}: DeliveryListProps): ReactElement | null {
  const haul = useHaul();
  const deliveries = standing(load.deliveries);
  if (deliveries.length === 0) return null;
  return (
    <Panel divided>
      {deliveries.map((delivery) => {
        const { label, tone, icon } = syncLooks[delivery.syncState];
        const synced = delivery.syncState === "synced";
        const time = formatTime(delivery.unloadedAt, haul.dairy.timeZone);
        const correctable = mayCorrect(load, delivery);
        return (
          <ListRow
            key={delivery.id}
            title={plantName(haul, delivery.plantId)}
            subtitle={synced ? `Unloaded ${time}` : joinWithDots(time, label)}
            leading={
              <IconChip icon={synced ? "checkmark" : icon} tone={tone} />
            }
            trailing={
              <>
                <Txt variant="strong" tabular>
                  {formatLbs(delivery.scaleLbs)}
                </Txt>
                {correctable && (
                  <Txt variant="label" tone="link" align="right">
                    Edit
                  </Txt>
                )}
              </>
            }
            onPress={correctable ? () => onCorrect(delivery.id) : undefined}
          />
        );
      })}
    </Panel>
  );
}
