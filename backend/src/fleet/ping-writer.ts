import type { Ping } from "@milkshed/domain/records/ping";
import type { Marker } from "@milkshed/domain/tracking/marker";
import type { Database, Transaction } from "../db/database";

export type TimedPing = Omit<Ping, "at"> & { at: number };

export interface PingWrite {
  haulerId: string;
  shiftId: string;
  pings: TimedPing[];
  receivedAt: string;
  /** The marker is replaced only if it is still `from`. */
  from: Marker | null;
  to: Marker | null;
}

export interface Written {
  own: boolean;
  ended: boolean;
  abandoned: boolean;
  /** The marker before this statement. */
  stored: Marker | null;
  replaced: boolean;
}

// Plain SQL, since this is the server's busiest statement and needs a name to stay prepared.
const text = `
  with shift as (
    select hauler_id = $2 as own, ended_at is not null as ended, abandoned_at is not null as abandoned
    from shifts where id = $1
  ), inserted as (
    insert into pings (id, shift_id, lat, lng, speed, at, received_at)
    select id, $1, lat, lng, speed, to_timestamp(at / 1000), $3
    from unnest($4::uuid[], $5::float8[], $6::float8[], $7::float8[], $8::float8[])
      as ping (id, lat, lng, speed, at)
    where (select own from shift)
    on conflict do nothing
  ), replaced as (
    insert into markers (shift_id, marker)
    select $1, $10::jsonb from shift where own and $10::jsonb is not null
    on conflict (shift_id) do update set marker = excluded.marker where markers.marker = $9::jsonb
    returning 1
  )
  select shift.*, exists (select from replaced) as replaced,
    (select marker from markers where shift_id = $1) as stored
  from shift`;

/** Stores one shift's pings and its marker in one statement. Null when the shift has not arrived. */
export async function writePings(
  db: Database | Transaction,
  { haulerId, shiftId, pings, receivedAt, from, to }: PingWrite,
): Promise<Written | null> {
  // Checked ids and numbers need no quoting, which is most of what the driver's own arrays cost.
  const column = (name: keyof TimedPing): string =>
    `{${pings.map((ping) => ping[name] ?? "null").join()}}`;
  const columns = (["id", "lat", "lng", "speed", "at"] as const).map(column);
  const { rows } = await db.$client.query<Written>({
    name: "write pings",
    text,
    values: [shiftId, haulerId, receivedAt, ...columns, from, to],
  });
  return rows[0] ?? null;
}
