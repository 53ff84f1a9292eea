import type * as z from "zod";
import type { Role } from "../records/user";

export type Access = "public" | "signedIn" | "hauler" | "office" | "admin";

/** One route of the API. The server, its OpenAPI document and the app's client all read it. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** With `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  /** `"csv"` stands for a file's bytes, as `text/csv`. */
  body?: z.ZodType | "csv";
  reply: z.ZodType | "csv";
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function mayCall(role: Role, access: Access): boolean {
  if (access === "office") return role !== "hauler";
  return access === "public" || access === "signedIn" || access === role;
}

type Part = "params" | "query" | "body";

/** What a caller passes. */
export type InputOf<E extends Endpoint> = {
  [P in Part & keyof E]: E[P] extends z.ZodType ? z.input<E[P]> : Uint8Array;
};

/** What a handler gets once the request is checked. */
export type ParsedOf<E extends Endpoint> = {
  [P in Part & keyof E]: E[P] extends z.ZodType ? z.output<E[P]> : Uint8Array;
};

export type ReplyOf<E extends Endpoint> = E["reply"] extends z.ZodType
  ? z.output<E["reply"]>
  : Uint8Array;
