import { listLoads } from "@milkshed/domain/endpoints/loads";
import { listRouteNames } from "@milkshed/domain/endpoints/routes";
import { formatLbs, joinWithDots, plural } from "@milkshed/domain/format";
import { loadStatuses } from "@milkshed/domain/records/load";
import { formatDay } from "@milkshed/domain/time";
import { id as idSchema } from "@milkshed/domain/values";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { FilterChip } from "@/components/FilterChip";
import { DataTable } from "@/components/office/DataTable";
import { DayPicker } from "@/components/office/DayPicker";
import { LivePill } from "@/components/office/LivePill";
import { OfficePage } from "@/components/office/OfficePage";
import { PickerField } from "@/components/PickerField";
import { loadLooks } from "@/constants/statuses";
import { useDairy } from "@/hooks/useDairy";
import { usePlantChoices } from "@/hooks/useOfficeChoices";
import { usePageDay } from "@/hooks/usePageDay";
import { usePageParams } from "@/hooks/usePageParams";
import { usePagedServerData, useServerData } from "@/hooks/useServerData";
import { TicketPanel } from "../tickets/TicketPanel";
import { loadColumns } from "./loadColumns";
import { LoadPanel } from "./LoadPanel";
import { PaperLoadSheet } from "./PaperLoadSheet";

const noFilters = { status: undefined, route: undefined, plant: undefined };

export function LoadsScreen(): ReactElement {
  const [params, setParams] = usePageParams();
  const { date, today } = usePageDay();
  const { timeZone } = useDairy();
  const [keying, setKeying] = useState(false);
  const { load: openId, ticket: ticketId } = params;
  const routeId = idSchema.safeParse(params.route).data;
  const plantId = idSchema.safeParse(params.plant).data;
  const status = loadStatuses.find((each) => each === params.status);

  const paged = usePagedServerData(
    listLoads,
    { query: { date, status, routeId, plantId } },
    ["loads", "tickets", "masters"],
    ({ loads }) => loads,
  );
  const routes =
    useServerData(listRouteNames, { query: { date } }, ["masters"]).data
      ?.routes ?? [];
  const plants = usePlantChoices(plantId);
  const columns = useMemo(() => loadColumns(date, timeZone), [date, timeZone]);
  const totals = paged.first?.totals;
  const all = (figure: "count" | "lbs"): number =>
    totals?.reduce((sum, each) => sum + each[figure], 0) ?? 0;

  return (
    <OfficePage
      title="Loads"
      subtitle={joinWithDots(
        formatDay(date, "long"),
        totals && plural(all("count"), "load"),
        totals && formatLbs(all("lbs")),
      )}
      actions={
        <>
          <LivePill />
          <DayPicker
            date={date}
            today={today}
            onChange={(day) =>
              setParams({
                date: day,
                route: undefined,
                load: undefined,
                ticket: undefined,
              })
            }
          />
          <ActionButton
            variant="outline"
            icon="document-text-outline"
            label="Paper load"
            disabled={date > today}
            onPress={() => setKeying(true)}
          />
        </>
      }
      toolbar={[undefined, ...loadStatuses].map((each) => (
        <FilterChip
          key={each ?? "all"}
          label={each ? loadLooks[each].label : "All"}
          count={totals?.find((total) => total.status === each)?.count}
          selected={each === status}
          onPress={() => setParams({ status: each })}
        />
      ))}
      tools={
        <>
          <PickerField
            hideLabel
            label="Route"
            style={styles.filter}
            options={[
              { value: "", label: "All routes" },
              ...routes.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={routeId ?? ""}
            onChange={(route) => setParams({ route })}
          />
          <PickerField
            hideLabel
            label="Plant"
            style={styles.filter}
            options={[{ value: "", label: "All plants" }, ...plants]}
            value={plantId ?? ""}
            onChange={(plant) => setParams({ plant })}
          />
        </>
      }
    >
      <DataTable
        {...paged}
        label="Loads"
        columns={columns}
        rowKey={({ id }) => id}
        openKey={openId}
        onOpen={({ id }) => setParams({ load: id, ticket: undefined })}
        empty={
          status || routeId || plantId
            ? {
                icon: "funnel-outline",
                title: "No load matches these filters",
                action: {
                  label: "Clear filters",
                  variant: "outline",
                  onPress: () => setParams(noFilters),
                },
              }
            : {
                icon: "water-outline",
                title:
                  date === today
                    ? "No loads yet today"
                    : "No loads on this day",
                body: "A load appears here when its hauler saves the first ticket.",
              }
        }
      />
      {ticketId ? (
        <TicketPanel
          ticketId={ticketId}
          onClose={() => setParams({ ticket: undefined })}
          onOpenTicket={(id) => setParams({ ticket: id })}
        />
      ) : (
        openId && (
          <LoadPanel
            key={openId}
            id={openId}
            onOpenTicket={(id) => setParams({ ticket: id })}
            onClose={() => setParams({ load: undefined })}
          />
        )
      )}
      {keying && (
        <PaperLoadSheet
          date={date}
          routes={routes}
          onOpened={(id) =>
            setParams({ ...noFilters, load: id, ticket: undefined })
          }
          onClose={() => setKeying(false)}
        />
      )}
    </OfficePage>
  );
}

const styles = StyleSheet.create({ filter: { flexGrow: 1, width: 164 } });
