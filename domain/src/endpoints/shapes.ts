import * as z from "zod";
import * as value from "../values";

export const byId = z.object({ id: value.id });

/** The reply of a call that has nothing to return. */
export const done = z.object({});

/** The query and the reply's tail of a feed that is read from an opaque cursor. */
export const feedQuery = z.object({ since: z.string().max(200).optional() });
export const feedPage = z.object({ cursor: z.string(), more: z.boolean() });

/** The `after` of a list that is paged by position. It is the last page's `next`. */
export const pageOffset = z
  .string()
  .regex(/^\d{1,9}$/, "Pass the last page's `next`")
  .optional();
