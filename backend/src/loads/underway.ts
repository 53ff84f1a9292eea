import { eq, sql } from "drizzle-orm";
import { loads } from "../db/schema/hauling";

/**
 * Joins a shift to its one open or delivering load. The subquery forces an index lookup for each shift:
 * statistics gathered overnight show no such loads, so a plain join gets a quadratic plan by day.
 */
export const loadUnderway = eq(
  loads.id,
  sql`(select l.id from loads l where l.shift_id = shifts.id and l.status in ('open', 'delivering'))`,
);
