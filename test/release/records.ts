import type { Phone } from "../support/phone";
import type { TestServer, TestUser } from "../support/server";
import { DRAFT_KEY } from "./scenario";

/** The API paths that, between them, return every record of the scenario. */
export async function listRecordPaths(server: TestServer): Promise<string[]> {
  const { rows } = await server.db.$client.query(`
    select '/tickets/' || id as path from tickets
    union all select '/loads/' || id from loads
    union all select '/routes/' || id from routes
    union all select '/fleet/' || id from shifts
    union all select '/exports/' || id || '/file' from export_batches
    union all select '/exports/' || id || '/deliveries' from export_batches`);
  const lists = ["/masters", "/dairy", "/held", "/messages", "/exports"];
  return [...lists, ...rows.map(({ path }) => path)];
}

/** The reply to `GET path`: a file as text, or JSON without its opaque `cursor`. */
export async function readServerRecord(admin: TestUser, path: string) {
  const { status, body } = await admin.request("GET", path);
  if (status !== 200) throw new Error(`GET ${path} returned ${status}.`);
  if (Buffer.isBuffer(body)) return { text: body.toString() };
  const { cursor, ...record } = body;
  return record;
}

/** What the phone's screens would show, read without the network. */
export async function readPhoneRecords(phone: Phone) {
  const { loads, shifts, routes, producers, refusals } = phone.haul();
  const { items, pings } = phone.queue();
  const { messenger, drafts, masters } = phone.hauler;
  return {
    haul: { loads, shifts, routes, producers, refusals },
    queue: items.map(({ kind, body, refused }) => ({ kind, body, refused })),
    pingCount: pings.count,
    messages: messenger.store.getState().messages,
    draft: await drafts.read(DRAFT_KEY),
    chart: await masters.chart(loads[0].tickets[0].chartId),
  };
}

/** The server's rows that a drained queue adds or changes, without their arrival times. */
export async function readDrainedRows(server: TestServer) {
  const selectRows = async (query: string) =>
    (await server.db.$client.query(`${query} order by id`)).rows;
  return {
    operations: await selectRows("select id, state from operations"),
    shifts: await selectRows("select id, end_odo from shifts"),
    loads: await selectRows("select id, status, total_lbs from loads"),
    tickets: await selectRows("select id, version, lbs from tickets"),
    deliveries: await selectRows("select id, scale_lbs from deliveries"),
    pings: await selectRows("select id from pings"),
    messages: await selectRows("select id, body from messages"),
  };
}
