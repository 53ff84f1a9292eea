import { listUsers, type ListedUser } from "@milkshed/domain/endpoints/users";
import type { ReactElement } from "react";
import { TitleCell } from "@/components/office/cells";
import type { Column } from "@/components/office/tableColumns";
import { useServerData } from "@/hooks/useServerData";
import { roleLabels } from "../../roleLabels";
import { matching, type ListView } from "../parts/listView";
import { MasterTable } from "../parts/MasterTable";
import { UserPanel, UserPill } from "./UserPanel";

const columns: Column<ListedUser>[] = [
  {
    title: "User",
    width: 190,
    grow: 3,
    cell: ({ name, email }) => <TitleCell title={name} subtitle={email} />,
  },
  {
    title: "Role",
    width: 130,
    grow: 1,
    drop: 2,
    cell: ({ role }) => roleLabels[role],
  },
  {
    title: "Licence",
    width: 140,
    grow: 1,
    drop: 1,
    cell: ({ licenceNo }) => licenceNo,
  },
  { title: "Status", width: 124, cell: (user) => <UserPill user={user} /> },
];

export function UserList({ view }: { view: ListView }): ReactElement {
  const { data, error, refetch } = useServerData(listUsers, {}, ["masters"]);
  const rows =
    data &&
    matching(data.users, view.filter, ({ name, email, role, licenceNo }) => [
      name,
      email,
      roleLabels[role],
      licenceNo,
    ]);
  const user = data?.users.find(({ id }) => id === view.openId);

  return (
    <>
      <MasterTable {...{ view, columns, rows, error, refetch }} />
      {user && <UserPanel key={user.id} view={view} user={user} />}
    </>
  );
}
