import { useState } from "react";
import type { Choice } from "@/components/ChoiceList";
import { useOpenPage, usePageParams } from "@/hooks/usePageParams";
import { useUser } from "@/hooks/useUser";
import {
  listNames,
  masterTabs,
  type ListName,
  type MasterTab,
} from "./masterTabs";
import type { ListView } from "./parts/listView";

const allStatuses = [
  { value: "", label: "Any status" },
  { value: "active", label: "Active" },
  { value: "inactive", label: "Deactivated" },
  { value: "uncharted", label: "No chart" },
] as const;

interface MastersPage {
  /** The dairy's settings show in place of the list. */
  onDairy: boolean;
  list: ListName;
  view: ListView;
  statuses: readonly Choice[];
  sheet: string | undefined;
  showTab: (tab: ListName | "dairy") => void;
  setParams: ReturnType<typeof usePageParams>[1];
}

/** What the Masters page's URL asks for. Anything in it that makes no sense is passed over. */
export function useMastersPage(): MastersPage {
  const [params, setParams] = usePageParams();
  const openPage = useOpenPage();
  const isAdmin = useUser().role === "admin";
  const [ticks, setTicks] = useState<
    Partial<Record<ListName, ListView["ticked"]>>
  >({});

  const onDairy = params.tab === "dairy";
  const list = listNames.find((name) => name === params.tab) ?? "producers";
  const tab: MasterTab = masterTabs[list];
  const statuses = allStatuses.filter(
    ({ value }) => value !== "uncharted" || list === "tanks",
  );

  return {
    onDairy,
    list,
    statuses,
    sheet: params.sheet,
    showTab: (name) => openPage("Masters", { tab: name }),
    setParams,
    view: {
      tab,
      filter: {
        q: params.q,
        status:
          statuses.find(({ value }) => value === params.status)?.value ||
          undefined,
      },
      clearFilter: () => setParams({ q: undefined, status: undefined }),
      openId: params.id,
      open: (id) => setParams({ id }),
      mayEdit: isAdmin || !(onDairy || tab.adminOnly),
      ticked: ticks[list] ?? new Map(),
      setTicked: (ticked) => setTicks({ [list]: ticked }),
    },
  };
}
