import Papa from "papaparse";
import { revisionOf, today } from "./dairy";
import type { TestUser } from "./server";

export function readCsv(bytes: Buffer) {
  const { data, errors } = Papa.parse<Record<string, string>>(
    bytes.toString(),
    { header: true, skipEmptyLines: true },
  );
  if (errors.length > 0) throw new Error(errors[0].message);
  return data;
}

export const sumOfLbs = (rows) =>
  rows.reduce((sum, { lbs }) => sum + Number(lbs), 0);

/** What an office user does between a pickup and payroll. A refusal rejects with its `code` and `status`. */
export function payrollDesk(user: TestUser) {
  async function ask(method: string, path: string, body?: object) {
    const answer = await user.request(method, path, body);
    if (answer.status === 200) return answer.body;
    throw Object.assign(new Error(path), answer.body, {
      status: answer.status,
    });
  }

  /** A batch with its two files, as bytes and as rows. */
  async function download(batch) {
    const file = await ask("GET", `/exports/${batch.id}/file`);
    const deliveryFile = await ask("GET", `/exports/${batch.id}/deliveries`);
    return {
      ...batch,
      file,
      deliveryFile,
      rows: readCsv(file),
      deliveries: readCsv(deliveryFile),
    };
  }

  return {
    ask,
    download,
    read: ({ id }) => ask("GET", `/tickets/${id}`),
    approve: (...tickets) =>
      ask("POST", "/tickets/approve", { ids: tickets.map(({ id }) => id) }),
    reject: ({ id }, reason = "Check the stick") =>
      ask("POST", `/tickets/${id}/reject`, { reason }),
    preview: (from = today(), to = from) =>
      ask("GET", `/exports/preview?from=${from}&to=${to}`),
    export: async (from = today(), to = from) =>
      download(await ask("POST", "/exports", { from, to })),
    /** Changes some fields of a ticket's newest version, or with null voids it. */
    async edit({ id }, changes: object | null, reason?: string) {
      const ticket = await ask("GET", `/tickets/${id}`);
      return ask(
        "POST",
        "/ticket-revisions",
        revisionOf(ticket, changes, reason),
      );
    },
  };
}
