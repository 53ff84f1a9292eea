import type { NavigatorScreenParams } from "@react-navigation/native";

export type HaulerTabParams = {
  Today: undefined;
  Route: { routeId?: string } | undefined;
  Load: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type HaulerParams = {
  Tabs: NavigatorScreenParams<HaulerTabParams> | undefined;
  /** A new ticket at a stop or at any farm, or with `ticketId` the correction of one. */
  Pickup:
    | {
        producerId?: string;
        tankId?: string;
        routeId?: string;
        ticketId?: string;
      }
    | undefined;
  /** A saved ticket, with its receipt and the ways to correct it. */
  Ticket: { ticketId: string };
  Delivery: { deliveryId?: string } | undefined;
  /** A closed or cancelled load, with its manifest. */
  FinishedLoad: { loadId: string };
  StartShift: undefined;
  EndShift: undefined;
  ShiftSummary: { shiftId: string };
  SyncQueue: undefined;
};

/** A portal page keeps its filters and its open record in the URL. */
export type PageParams = Record<string, string | undefined> | undefined;

export type OfficeParams = {
  /** `shift` selects a hauler. */
  LiveMap: PageParams;
  /** `load` opens a load. */
  Loads: PageParams;
  /** `ticket` opens a ticket, and `tab=held` the Held list. */
  Tickets: PageParams;
  /** `hauler` opens a thread. */
  Inbox: PageParams;
  /** `date` and `route` open a route. */
  Routes: PageParams;
  /** `tab` is producers, tanks, plants, trucks, users or dairy. */
  Masters: PageParams;
  Export: PageParams;
};

export type AuthParams = {
  SignIn: undefined;
  ForgotPassword: undefined;
  ChoosePassword: undefined;
};
