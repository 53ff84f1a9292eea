import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { CheckBox } from "@/components/CheckBox";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { ProducerPicker } from "@/components/office/ProducerPicker";
import { PickerField } from "@/components/PickerField";
import { getOnlyTank, type TankChoice } from "./useTankChoice";

export function FarmFields({
  choice,
}: {
  choice: TankChoice;
}): ReactElement | null {
  const { farm, tank, choose } = choice;

  if (!farm)
    return choice.loading || choice.error ? null : (
      <ProducerPicker
        autoFocus
        onPick={(picked) => choose({ farm: picked, tank: getOnlyTank(picked) })}
      />
    );

  const tanks = farm.tanks.filter(
    ({ id, active }) => active || id === tank?.id,
  );
  const onlyTank = tanks.length === 1 && tank;
  return (
    <>
      <ListRow
        flush
        leading={<IconChip icon="cube-outline" />}
        title={farm.name}
        subtitle={`No. ${farm.producerNo}${onlyTank ? ` · ${onlyTank.name}` : ""}`}
        trailing={
          <ActionButton
            variant="link"
            label="Change farm"
            onPress={() => choose({ farm: null, tank: null })}
          />
        }
      />
      {tanks.length > 0 && !onlyTank && (
        <PickerField
          label="Tank"
          options={tanks.map(({ id, name }) => ({ value: id, label: name }))}
          value={tank?.id}
          onChange={(tankId) =>
            choose({
              farm,
              tank: tanks.find(({ id }) => id === tankId) ?? null,
            })
          }
        />
      )}
      {(tanks.length === 0 || tank?.chartId === null) && (
        <Notice
          tone="warn"
          title={
            tank ? "This tank has no chart yet" : "This farm has no tank yet"
          }
          body="Add it in Masters, under Tanks."
        />
      )}
      {choice.hasNewerChart && (
        <CheckBox
          label="Use the tank’s newer chart"
          checked={choice.currentChart ?? false}
          onChange={(currentChart) => choose({ farm, tank, currentChart })}
        />
      )}
    </>
  );
}
