import { getMastersSummary } from "@milkshed/domain/endpoints/masters";
import type { ReactElement } from "react";
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { RowList } from "@/components/office/RowList";
import { Panel } from "@/components/Panel";
import { ProgressBar } from "@/components/ProgressBar";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useOpenPage } from "@/hooks/usePageParams";
import { useServerData } from "@/hooks/useServerData";
import { useUser } from "@/hooks/useUser";
import { setUpSteps } from "./setUpSteps";

/** Leads a new dairy to its first route, and is gone once it can haul. */
export function GettingStarted({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const openPage = useOpenPage();
  const isAdmin = useUser().role === "admin";
  const { data } = useServerData(getMastersSummary, {}, ["masters", "routes"]);
  // A dairy can haul under the default settings, so they alone do not keep this open.
  if (
    !data ||
    setUpSteps({ ...data, dairySet: true }).every(({ done }) => done)
  )
    return null;

  const steps = setUpSteps(data);
  const finished = steps.filter(({ done }) => done).length;
  return (
    <Panel
      role="region"
      aria-label="Getting started"
      style={[styles.panel, style]}
    >
      <View>
        <Txt variant="heading">Getting started</Txt>
        <Txt
          variant="small"
          tone="soft"
        >{`${finished} of ${steps.length} steps done`}</Txt>
      </View>
      <ProgressBar
        label="Steps done"
        total={steps.length}
        segments={[{ value: finished }]}
      />
      <ScrollView>
        <RowList>
          {steps.map(
            (
              { title, hint, done, adminOnly, page = "Masters", params },
              index,
            ) => {
              const barred = adminOnly && !isAdmin;
              return (
                <ListRow
                  key={title}
                  title={title}
                  subtitle={
                    done ? "Done" : barred ? "Ask an administrator" : hint
                  }
                  leading={
                    done ? (
                      <IconChip icon="checkmark" tone="ok" size={36} />
                    ) : (
                      <IconChip text={String(index + 1)} size={36} />
                    )
                  }
                  onPress={
                    done || barred ? undefined : () => openPage(page, params)
                  }
                />
              );
            },
          )}
        </RowList>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, padding: space.gutter, paddingBottom: space.sm },
});
