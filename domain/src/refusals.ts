/** Every way the server says no: a stable code, its HTTP status and a sentence to act on. */
export const refusals = {
  // Any request
  invalid: [422, "Something in this request is not valid."],
  unreadable: [400, "The server could not read this request."],
  signed_out: [401, "Sign in again to carry on."],
  not_allowed: [403, "Not allowed"],
  not_found: [404, "That record does not exist."],
  too_large: [413, "This is too large to send."],
  too_many_requests: [429, "Too many tries. Wait a little and try again."],
  server_fault: [500, "The server had a problem. Try again shortly."],
  unavailable: [
    503,
    "The server cannot reach its database. Try again shortly.",
  ],

  // Accounts
  wrong_password: [401, "That email and password do not match."],
  wrong_current_password: [422, "That is not your current password."],
  wrong_code: [422, "That code is wrong or has expired. Ask for a new one."],
  user_inactive: [422, "Make this user active before inviting them."],
  mail_failed: [424, "The email could not be sent. Check the mail server."],
  last_admin: [422, "The dairy needs at least one active administrator."],

  // Masters and routes
  already_taken: [422, "Another record already has that value."],
  unknown_master: [422, "The office has no record of this."],
  tank_cannot_move: [
    422,
    "A tank stays with its farm. Add a new tank instead.",
  ],
  bad_file: [422, "This file cannot be read."],
  stop_not_pending: [422, "Only a pending stop can be moved."],

  // Order of arrival
  parent_missing: [409, "Waiting for an earlier item to reach the office."],
  parent_held: [422, "This belongs to an item that the office is holding."],
  parent_dismissed: [422, "This belongs to an item that the office dismissed."],
  changed_meanwhile: [422, "The office changed this first."],
  stale_version: [409, "Someone else changed this first. Look at it again."],
  handed_over: [422, "This was left on a phone and handed to the office."],
  not_held: [409, "This item has already been settled."],
  others_waiting: [422, "Settle the items that wait on this one first."],

  // Shifts and loads
  load_already_open: [422, "This shift already has an open load."],
  load_still_open: [422, "Deliver or cancel open load"],
  load_closed: [422, "This load is closed. Only the office can change it."],
  load_delivering: [422, "This load is being delivered and takes no tickets."],
  no_delivery: [422, "Record a delivery before closing the load."],
  odometer_below_start: [422, "The odometer is below its starting reading."],
  weights_disagree: [422, "Gross less tare does not equal the scale weight."],
  reason_required: [422, "Give a reason for this change."],

  // Tickets
  no_chart: [422, "This tank has no chart yet. Ask the office to add it."],
  wrong_farm: [422, "This tank belongs to another farm."],
  reading_out_of_range: [422, "The reading is outside the tank's chart."],
  end_reading_too_high: [422, "The second reading must be below the first"],
  temperature_out_of_range: [422, "Temperature must be between 0 and 10 °C"],
  warm_milk_needs_note: [422, "Above 7 °C: add a note to save"],
  sample_required: [422, "Scan or type the sample vial's code"],
  sample_used: [422, "Sample already used"],
  sample_is_label: [422, "That label is not a sample vial's"],
  over_capacity: [422, "This is over the truck's capacity."],
  already_voided: [422, "This has been voided and cannot be changed."],

  // Messages
  nobody_on_shift: [422, "Nobody is on shift right now."],

  // Export
  already_exported: [422, "This ticket has been exported. Edit or void it."],
  nothing_to_export: [422, "No approved tickets are waiting in these dates."],
  export_running: [409, "Another export is running. Wait for it to finish."],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof refusals;

/** The body of every error reply. */
export interface RefusalBody {
  code: string;
  message: string;
  /** The input field at fault, where there is one. */
  field?: string;
  /** True when the office's Held list keeps the refused operation. */
  held?: boolean;
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly field?: string;
  readonly held?: boolean;

  constructor(
    code: RefusalCode,
    detail: Partial<Omit<RefusalBody, "code">> = {},
  ) {
    super(detail.message ?? refusals[code][1]);
    this.code = code;
    this.status = refusals[code][0];
    this.field = detail.field;
    this.held = detail.held;
  }

  toBody(): RefusalBody {
    const { code, message, field, held } = this;
    return { code, message, field, held };
  }
}

/** What a rule finds wrong with one field. A form shows it; the server refuses with it. */
export interface Problem<Field extends string = string> {
  field: Field;
  code: RefusalCode;
  message: string;
}

export function problem<Field extends string>(
  field: Field,
  code: RefusalCode,
  message: string = refusals[code][1],
): Problem<Field> {
  return { field, code, message };
}

export function refuseOn(found: Problem | null | undefined): void {
  if (found) throw new Refusal(found.code, found);
}
