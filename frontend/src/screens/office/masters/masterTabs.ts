import type { IconName } from "@/components/Icon";

export interface MasterTab {
  label: string;
  noun: string;
  icon: IconName;
  searchHint: string;
  /** What an empty list says to do. */
  firstStep: string;
  adminOnly?: boolean;
}

export const masterTabs = {
  producers: {
    label: "Producers",
    noun: "producer",
    icon: "home-outline",
    searchHint: "Name or number",
    firstStep:
      "Import your farms and their tanks from a spreadsheet, or add them one at a time.",
  },
  tanks: {
    label: "Tanks",
    noun: "tank",
    icon: "beaker-outline",
    searchHint: "Producer or barcode",
    firstStep:
      "Add each farm’s bulk tank, then upload the chart that turns its stick reading into pounds.",
  },
  plants: {
    label: "Plants",
    noun: "plant",
    icon: "business-outline",
    searchHint: "Name or barcode",
    firstStep: "Add each plant that your haulers deliver to.",
  },
  trucks: {
    label: "Trucks",
    noun: "truck",
    icon: "bus-outline",
    searchHint: "Code or barcode",
    firstStep: "A hauler needs a truck to start a shift.",
    adminOnly: true,
  },
  users: {
    label: "Users",
    noun: "user",
    icon: "people-outline",
    searchHint: "Name, email or role",
    firstStep: "Add your haulers and dispatchers.",
    adminOnly: true,
  },
} satisfies Record<string, MasterTab>;

export type ListName = keyof typeof masterTabs;

export const listNames = Object.keys(masterTabs) as ListName[];
