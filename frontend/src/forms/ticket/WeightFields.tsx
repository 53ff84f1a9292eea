import { formatLbs, formatReading } from "@milkshed/domain/format";
import type { UsualWeight } from "@milkshed/domain/usual-weight";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { PoundsCard, type TruckFill } from "./PoundsCard";
import { ReadingField } from "./ReadingField";
import { readWeight } from "./readTicket";
import { type TicketFormProps, useShownIssue } from "./useTicketForm";

interface WeightFieldsProps extends TicketFormProps {
  autoFocus?: boolean;
  /** The milk has yet to be pumped, so a truck that is too full can take part of it. */
  atTank?: boolean;
  usual?: UsualWeight | null;
  wasLbs?: number;
  truck?: TruckFill;
}

/** The readings, the pounds that they give, and whether those fit on the truck. */
export function WeightFields({
  form,
  facts,
  autoFocus,
  atTank,
  ...card
}: WeightFieldsProps): ReactElement {
  const [reading, reading32nds, partial, endReading, endReading32nds] =
    useWatch({
      control: form.control,
      name: [
        "reading",
        "reading32nds",
        "partial",
        "endReading",
        "endReading32nds",
      ],
    });
  const { stickUnit, roomLbs } = facts;
  const { weighed, issues, ...read } = readWeight(
    { reading, reading32nds, partial, endReading, endReading32nds },
    facts,
  );
  const first = useShownIssue(form, issues.reading);
  const second = useShownIssue(form, issues.endReading);
  const stopAt =
    atTank && read.stopAt !== null && formatReading(read.stopAt, stickUnit);
  const awaitsSecond = partial && read.endReading === undefined;
  const wayOut = stopAt
    ? `You can pump down to ${stopAt} and leave the rest.`
    : "Deliver this load first, then come back.";

  return (
    <>
      <ReadingField
        form={form}
        name="reading"
        stickUnit={stickUnit}
        shown={first}
        autoFocus={autoFocus}
        onNext={() => form.setFocus(partial ? "endReading" : "temperature")}
      />
      {partial && stopAt && (
        <Notice
          icon="hand-left-outline"
          title={`Stop pumping at ${stopAt}`}
          body={`The truck has room for ${formatLbs(roomLbs)}. Then read the stick again.`}
        />
      )}
      {partial && (
        <ReadingField
          form={form}
          name="endReading"
          stickUnit={stickUnit}
          shown={second}
          hint={stopAt ? undefined : "What the stick shows after pumping"}
          onNext={() => form.setFocus("temperature")}
        />
      )}
      {issues.lbs && (
        <Notice
          tone="danger"
          title={issues.lbs.message}
          body={atTank ? wayOut : undefined}
        />
      )}
      {issues.lbs && stopAt && (
        <ActionButton
          compact
          variant="outline"
          icon="contrast-outline"
          label="Take part of the tank"
          onPress={() => form.setValue("partial", true, { shouldDirty: true })}
        />
      )}
      {(!first.message || issues.reading?.kind !== "wrong") && (
        <PoundsCard
          {...card}
          lbs={weighed && !awaitsSecond ? weighed.lbs : null}
          tankLbs={partial ? weighed?.tankLbs : undefined}
        />
      )}
    </>
  );
}
