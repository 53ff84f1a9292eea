import * as z from "zod";
import { roles, userSchema } from "../records/user";
import * as value from "../values";
import { email, newPassword } from "./auth";
import { endpoint } from "./endpoint";
import { byId, done } from "./shapes";

/** What an administrator says about a user. */
export const userFieldsSchema = z.object({
  name: value.name,
  email,
  role: z.enum(roles, "Choose a role"),
  licenceNo: value.text(60).nullish(),
  active: z.boolean().optional(),
});
export type UserFields = z.infer<typeof userFieldsSchema>;

const listedUserSchema = userSchema.extend({
  /** True until they have chosen a password. */
  invited: z.boolean(),
  /** How many phones and browsers they are signed in on. */
  devices: z.int(),
});
export type ListedUser = z.infer<typeof listedUserSchema>;

export const listUsers = endpoint({
  method: "GET",
  path: "/users",
  access: "office",
  summary: "Every user, by name",
  reply: z.object({ users: z.array(listedUserSchema) }),
});

export const addUser = endpoint({
  method: "POST",
  path: "/users",
  access: "admin",
  summary: "Add a user. One with no password is mailed an invitation",
  body: userFieldsSchema.extend({
    id: value.id.optional(),
    password: newPassword.optional(),
  }),
  reply: userSchema.extend({
    /** Absent when no invitation was due. After "failed" the user exists, and can be invited again. */
    invitation: z.enum(["sent", "failed"]).optional(),
  }),
});

export const editUser = endpoint({
  method: "PATCH",
  path: "/users/:id",
  access: "admin",
  summary:
    "Change or deactivate a user. A new role or a deactivation signs them out",
  params: byId,
  body: userFieldsSchema.partial(),
  reply: userSchema,
});

export const inviteUser = endpoint({
  method: "POST",
  path: "/users/:id/invite",
  access: "admin",
  summary: "Mail a user a new code for choosing a password",
  params: byId,
  reply: done,
});

export const signOutUser = endpoint({
  method: "POST",
  path: "/users/:id/sign-out",
  access: "admin",
  summary: "Sign a user out of every phone and browser",
  params: byId,
  reply: done,
});
