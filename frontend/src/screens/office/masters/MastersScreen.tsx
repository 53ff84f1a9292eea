import { getMastersSummary } from "@milkshed/domain/endpoints/masters";
import { plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { FilterChip } from "@/components/FilterChip";
import { OfficePage } from "@/components/office/OfficePage";
import { SearchBox } from "@/components/office/SearchBox";
import { PickerField } from "@/components/PickerField";
import { useDairy } from "@/hooks/useDairy";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { useServerData } from "@/hooks/useServerData";
import { useCall } from "@/hooks/useUser";
import { DairySettings } from "./dairy/DairySettings";
import { DairySheet } from "./dairy/DairySheet";
import { GettingStarted } from "./GettingStarted";
import { listNames, masterTabs } from "./masterTabs";
import { labelSources } from "./parts/labels";
import { PrintLabelsButton } from "./parts/PrintLabelsButton";
import { PlantList } from "./plants/PlantList";
import { PlantSheet } from "./plants/PlantSheet";
import { ImportSheet } from "./producers/ImportSheet";
import { ProducerList } from "./producers/ProducerList";
import { ProducerSheet } from "./producers/ProducerSheet";
import { TankList } from "./tanks/TankList";
import { NewTankSheet } from "./tanks/TankSheet";
import { TruckList } from "./trucks/TruckList";
import { TruckSheet } from "./trucks/TruckSheet";
import { useMastersPage } from "./useMastersPage";
import { UserList } from "./users/UserList";
import { UserSheet } from "./users/UserSheet";

const parts = {
  producers: { List: ProducerList, NewSheet: ProducerSheet },
  tanks: { List: TankList, NewSheet: NewTankSheet },
  plants: { List: PlantList, NewSheet: PlantSheet },
  trucks: { List: TruckList, NewSheet: TruckSheet },
  users: { List: UserList, NewSheet: UserSheet },
};

export function MastersScreen(): ReactElement {
  const call = useCall();
  const dairy = useDairy();
  const { folded } = useOfficeLayout();
  const { data: counts } = useServerData(getMastersSummary, {}, ["masters"]);
  const { onDairy, list, view, statuses, sheet, showTab, setParams } =
    useMastersPage();
  const { tab, filter, ticked, mayEdit } = view;
  const { List, NewSheet } = parts[list];
  const labelsOf = labelSources[list];
  const closeSheet = (): void => setParams({ sheet: undefined });

  const actions = onDairy ? (
    mayEdit && (
      <ActionButton
        label="Edit settings"
        icon="create-outline"
        onPress={() => setParams({ sheet: "dairy" })}
      />
    )
  ) : (
    <>
      {list === "producers" && (
        <ActionButton
          label="Import CSV"
          icon="cloud-upload-outline"
          variant="outline"
          onPress={() => setParams({ sheet: "import" })}
        />
      )}
      {labelsOf && (
        <PrintLabelsButton
          label={`Print ${ticked.size > 0 ? plural(ticked.size, "label") : "labels"}`}
          getLabels={() =>
            ticked.size > 0
              ? [...ticked.values()]
              : labelsOf(call, {
                  q: filter.q,
                  status: filter.status ?? "active",
                })
          }
        />
      )}
      {mayEdit && (
        <ActionButton
          label={`Add ${tab.noun}`}
          icon="add"
          onPress={() => setParams({ sheet: "new" })}
        />
      )}
    </>
  );

  return (
    <OfficePage
      title="Masters"
      subtitle={
        counts?.unchartedTanks
          ? `${dairy.name} · ${plural(counts.unchartedTanks, "tank has", "tanks have")} no chart`
          : dairy.name
      }
      actions={actions}
      toolbar={
        <>
          {listNames.map((name) => (
            <FilterChip
              key={name}
              label={masterTabs[name].label}
              count={counts?.[name]}
              selected={!onDairy && name === list}
              onPress={() => showTab(name)}
            />
          ))}
          <FilterChip
            label="Dairy"
            selected={onDairy}
            onPress={() => showTab("dairy")}
          />
        </>
      }
      tools={
        !onDairy && (
          <>
            <SearchBox
              key={list}
              label={`Search ${tab.noun}s`}
              placeholder={tab.searchHint}
              value={filter.q}
              onChange={(q) => setParams({ q })}
            />
            <PickerField
              label="Status"
              hideLabel
              options={statuses}
              value={filter.status}
              onChange={(status) => setParams({ status })}
              style={styles.status}
            />
          </>
        )
      }
    >
      {onDairy ? <DairySettings mayEdit={mayEdit} /> : <List view={view} />}
      {!view.openId && !folded && <GettingStarted style={styles.guide} />}
      {mayEdit && sheet === "new" && (
        <NewSheet onAdded={view.open} onClose={closeSheet} />
      )}
      {mayEdit && sheet === "dairy" && <DairySheet onClose={closeSheet} />}
      {sheet === "import" && <ImportSheet onClose={closeSheet} />}
    </OfficePage>
  );
}

const styles = StyleSheet.create({
  status: { width: 146 },
  guide: { width: 370 },
});
