import {
  MIN_PASSWORD_LENGTH,
  newPassword,
} from "@milkshed/domain/endpoints/auth";
import {
  addUser,
  editUser,
  userFieldsSchema,
} from "@milkshed/domain/endpoints/users";
import { type Role, roles, type User } from "@milkshed/domain/records/user";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { FormField } from "@/components/FormField";
import { FormSheet } from "@/components/office/FormSheet";
import { PickerField } from "@/components/PickerField";
import { useWrite } from "@/hooks/useWrite";
import { roleLabels } from "../../roleLabels";
import { orBlank } from "../parts/fields";
import { type EditorProps, useMasterForm } from "../parts/useMasterForm";

const schema = userFieldsSchema
  .omit({ active: true })
  .extend({ password: orBlank(newPassword) });

const roleOptions = roles.map((value) => ({ value, label: roleLabels[value] }));
const roleHints: Record<Role, string> = {
  hauler: "Drives routes and writes tickets in the phone app",
  dispatcher: "Plans routes, reviews tickets and keeps the farms and plants",
  admin: "A dispatcher who also manages users, trucks and the export",
};

export function UserSheet(props: EditorProps<User>): ReactElement {
  const { before } = props;
  const { name = "", email = "", role = "hauler", licenceNo } = before ?? {};
  const write = useWrite("masters");
  const { form, sheet, field } = useMasterForm({
    ...props,
    noun: "user",
    schema,
    text: { name, email, role, licenceNo: licenceNo ?? "", password: "" },
    async add({ password, ...fields }) {
      const { id, invitation } = await write(addUser, {
        body: { ...fields, password: password ?? undefined },
      });
      return {
        id,
        warning:
          invitation === "failed"
            ? "Their invitation could not be emailed. Try sending it again."
            : undefined,
      };
    },
    change: (id, body) => write(editUser, { params: { id }, body }),
  });
  const { value: chosenRole, onChange } = useController({
    control: form.control,
    name: "role",
  }).field;
  const isHauler = chosenRole === "hauler";
  const last = before ? undefined : "password";

  return (
    <FormSheet {...sheet}>
      <FormField {...field("name", "email")} label="Name" autoFocus />
      <FormField
        {...field("email", isHauler ? "licenceNo" : last)}
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <PickerField
        label="Role"
        options={roleOptions}
        value={chosenRole}
        onChange={onChange}
        hint={
          before && chosenRole !== role
            ? "A new role signs them out everywhere"
            : roleHints[chosenRole]
        }
      />
      {isHauler && (
        <FormField
          {...field("licenceNo", last)}
          label="Licence number"
          hint="Printed on their receipts"
        />
      )}
      {!before && (
        <FormField
          {...field("password")}
          label="Password"
          secureTextEntry
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters, or blank to email them an invitation`}
        />
      )}
    </FormSheet>
  );
}
