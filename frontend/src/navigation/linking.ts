import type { LinkingOptions } from "@react-navigation/native";
import type {
  AuthParams,
  HaulerParams,
  HaulerTabParams,
  OfficeParams,
} from "./params";

const prefixes = ["milkshed://"];

export const authLinking: LinkingOptions<AuthParams> = {
  prefixes,
  config: {
    initialRouteName: "SignIn",
    screens: {
      SignIn: "sign-in",
      ForgotPassword: "sign-in/forgot",
      ChoosePassword: "sign-in/code",
    },
  },
};

export const haulerLinking: LinkingOptions<HaulerParams> = {
  prefixes,
  config: {
    path: "hauler",
    // A link straight to a form still has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Today: "today",
          Route: "route",
          Load: "load",
          Messages: "messages",
          Settings: "settings",
        },
      },
      Pickup: "pickup",
      Ticket: "ticket",
      Delivery: "delivery",
      FinishedLoad: "finished-load",
      StartShift: "start-shift",
      EndShift: "end-shift",
      ShiftSummary: "shift-summary",
      SyncQueue: "sync-queue",
    },
  },
};

export const officeLinking: LinkingOptions<OfficeParams> = {
  prefixes,
  config: {
    path: "office",
    screens: {
      LiveMap: "map",
      Loads: "loads",
      Tickets: "tickets",
      Inbox: "messages",
      Routes: "routes",
      Masters: "masters",
      Export: "export",
    },
  },
};

type PageName = keyof (AuthParams &
  HaulerParams &
  HaulerTabParams &
  OfficeParams);

const titles: Record<string, string> = {
  SignIn: "Sign in",
  ForgotPassword: "Forgot password",
  ChoosePassword: "Choose a password",
  Tabs: "Today",
  Today: "Today",
  Route: "Route",
  Load: "Load",
  Messages: "Messages",
  Settings: "Settings",
  Pickup: "Pickup ticket",
  Ticket: "Ticket",
  Delivery: "Delivery",
  FinishedLoad: "Finished load",
  StartShift: "Start shift",
  EndShift: "End shift",
  ShiftSummary: "Shift summary",
  SyncQueue: "Sync queue",
  LiveMap: "Live map",
  Loads: "Loads",
  Tickets: "Tickets",
  Inbox: "Messages",
  Routes: "Routes",
  Masters: "Masters",
  Export: "Export",
} satisfies Record<PageName, string>;

export function pageTitle(name = ""): string {
  const title = titles[name];
  return title ? `${title} · Milkshed` : "Milkshed";
}
