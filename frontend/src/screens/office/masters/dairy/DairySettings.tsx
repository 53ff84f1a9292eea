import { formatTime } from "@milkshed/domain/time";
import { useContext, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { DairyContext } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import { unitLabels, zoneLabel } from "./dairyChoices";

export function DairySettings({ mayEdit }: { mayEdit: boolean }): ReactElement {
  // The dairy's own units, which `useDairy` would replace with this user's.
  const { name, timeZone, temperatureUnit, distanceUnit } =
    useContext(DairyContext);
  const now = useNow();
  return (
    <View style={styles.page}>
      <Panel divided>
        <ListRow
          leading={<IconChip icon="storefront-outline" />}
          title={name}
          subtitle="The name on receipts and manifests"
        />
        <ListRow
          leading={<IconChip icon="time-outline" />}
          title={zoneLabel(timeZone)}
          subtitle={`Decides each ticket’s date and pay period. It is ${formatTime(now, timeZone)} there now`}
        />
        <ListRow
          leading={<IconChip icon="thermometer-outline" />}
          title={unitLabels[temperatureUnit]}
          subtitle="For milk temperatures, unless a user chooses otherwise"
        />
        <ListRow
          leading={<IconChip icon="speedometer-outline" />}
          title={unitLabels[distanceUnit]}
          subtitle="For distances, unless a user chooses otherwise"
        />
      </Panel>
      {!mayEdit && (
        <Txt variant="small" tone="soft">
          Only an administrator can change these settings.
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, gap: space.md } });
