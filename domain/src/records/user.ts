import * as z from "zod";

export const roles = ["hauler", "dispatcher", "admin"] as const;
export type Role = (typeof roles)[number];

export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(roles),
  active: z.boolean(),
  licenceNo: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;
