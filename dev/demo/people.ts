import { type Role, roles } from "@milkshed/domain/records/user";
import * as z from "zod";
import listed from "../logins.json";

export interface Login {
  role: Role;
  name: string;
  email: string;
  password: string;
}

const login = z.object({
  role: z.enum(roles),
  name: z.string(),
  email: z.string(),
  password: z.string(),
});

export const testLogins = z.tuple([login, login, login, login]).parse(listed);
export const [testHauler, dispatcher, admin] = testLogins;

/** A hauler whom the simulated fleet drives. */
export function simulatedHauler(name: string): Login {
  const email = testHauler.email.replace(
    /^\w+/,
    name.toLowerCase().replace(" ", "."),
  );
  return { ...testHauler, name, email };
}
