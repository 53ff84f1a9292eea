import {
  dayOf,
  formatDay,
  formatNearDay,
  plusDays,
} from "@milkshed/domain/time";
import { day } from "@milkshed/domain/values";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { DateField } from "@/components/DateField";
import { FieldError } from "@/components/FieldError";
import { FilterChip } from "@/components/FilterChip";
import { Sheet } from "@/components/Sheet";
import { space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";

export interface DateRange {
  from: string;
  to: string;
}

type Preset = DateRange & { label: string };

interface DateRangeButtonProps {
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
  presets?: readonly Preset[];
  /** Offers "Any date". */
  clearable?: boolean;
}

function recentDays(today: string): Preset[] {
  const yesterday = plusDays(today, -1);
  return [
    { label: "Today", from: today, to: today },
    { label: "Yesterday", from: yesterday, to: yesterday },
    { label: "Last 7 days", from: plusDays(today, -6), to: today },
    { label: "Last 30 days", from: plusDays(today, -29), to: today },
  ];
}

function faultOf({ from, to }: DateRange): string | undefined {
  if (![from, to].every((date) => day.safeParse(date).success))
    return "Enter both dates";
  return from > to ? "The last date is before the first" : undefined;
}

function describe(range: DateRange | null, today: string): string {
  if (!range) return "Any date";
  if (faultOf(range)) return "Choose dates";
  const { from, to } = range;
  const thisYear = [from, to].every(
    (date) => date.slice(0, 4) === today.slice(0, 4),
  );
  if (from === to)
    return thisYear ? formatNearDay(from, today) : formatDay(from, "year");
  const style = thisYear ? "short" : "year";
  return `${formatDay(from, style)} to ${formatDay(to, style)}`;
}

export function DateRangeButton({
  value,
  onChange,
  presets,
  clearable,
}: DateRangeButtonProps): ReactElement {
  const today = dayOf(useNow(), useDairy().timeZone);
  const [draft, setDraft] = useState<DateRange | null>(null);
  const fault = draft ? faultOf(draft) : undefined;
  const label = describe(value, today);

  function choose(range: DateRange | null): void {
    setDraft(null);
    onChange(range);
  }

  return (
    <>
      <ActionButton
        variant="outline"
        icon="calendar-outline"
        label={label}
        aria-label={`Dates: ${label}`}
        onPress={() => setDraft(value ?? { from: today, to: today })}
      />
      {draft && (
        <Sheet
          visible
          title="Dates"
          onClose={() => setDraft(null)}
          footer={
            <ActionButton
              label="Use these dates"
              disabled={Boolean(fault)}
              onPress={() => choose(draft)}
            />
          }
        >
          <View style={styles.row}>
            {clearable && (
              <FilterChip
                label="Any date"
                selected={!value}
                onPress={() => choose(null)}
              />
            )}
            {(presets ?? recentDays(today)).map(({ label: name, from, to }) => (
              <FilterChip
                key={name}
                label={name}
                selected={from === value?.from && to === value.to}
                onPress={() => choose({ from, to })}
              />
            ))}
          </View>
          <View style={styles.row}>
            <DateField
              label="From"
              value={draft.from}
              onChange={(from) => setDraft({ ...draft, from })}
              style={styles.date}
            />
            <DateField
              label="To"
              value={draft.to}
              onChange={(to) => setDraft({ ...draft, to })}
              style={styles.date}
            />
          </View>
          <FieldError message={fault} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  date: { flexGrow: 1, flexBasis: 160 },
});
