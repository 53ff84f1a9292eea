import type { MastersSummary } from "@milkshed/domain/endpoints/masters";
import { plural } from "@milkshed/domain/format";
import type { OfficeParams, PageParams } from "@/navigation/params";

interface SetUpStep {
  title: string;
  hint: string;
  done: boolean;
  adminOnly?: boolean;
  page?: keyof OfficeParams;
  params?: PageParams;
}

/** What a new dairy needs before its first pickup, in the order that works. */
export function setUpSteps(has: MastersSummary): SetUpStep[] {
  return [
    {
      title: "Name your dairy",
      hint: "With its time zone and units",
      done: has.dairySet,
      adminOnly: true,
      params: { tab: "dairy", sheet: "dairy" },
    },
    {
      title: "Bring in your producers",
      hint: "With their tanks, from a spreadsheet",
      done: has.producers > 0,
      params: { sheet: "import" },
    },
    {
      title: "Upload tank charts",
      hint:
        has.unchartedTanks > 0
          ? `${plural(has.unchartedTanks, "tank has", "tanks have")} none yet`
          : "They turn a stick reading into pounds",
      done: has.tanks > has.unchartedTanks,
      params:
        has.tanks > 0
          ? { tab: "tanks", status: "uncharted" }
          : { tab: "tanks" },
    },
    {
      title: "Add a plant",
      hint: "Where the milk is delivered",
      done: has.plants > 0,
      params: { tab: "plants", sheet: "new" },
    },
    {
      title: "Add a truck",
      hint: "With the pounds that it holds",
      done: has.trucks > 0,
      adminOnly: true,
      params: { tab: "trucks", sheet: "new" },
    },
    {
      title: "Add a hauler",
      hint: "They sign in on their own phone",
      done: has.haulers > 0,
      adminOnly: true,
      params: { tab: "users", sheet: "new" },
    },
    {
      title: "Plan the first route",
      hint: "It appears on the hauler’s phone",
      done: has.routePlanned,
      page: "Routes",
    },
  ];
}
