import { listPlants } from "@milkshed/domain/endpoints/masters";
import { listUsers } from "@milkshed/domain/endpoints/users";
import { useServerData } from "@/hooks/useServerData";

interface Choice {
  value: string;
  label: string;
}

/** A deactivated record is offered only while it is the one chosen. */
function choices(
  records: { id: string; name: string; active: boolean }[] = [],
  chosenId?: string | null,
): Choice[] {
  return records
    .filter(({ id, active }) => active || id === chosenId)
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function useHaulerChoices(chosenId?: string): Choice[] {
  const { data } = useServerData(listUsers, {}, ["masters"]);
  return choices(
    data?.users.filter(({ role }) => role === "hauler"),
    chosenId,
  );
}

export function usePlantChoices(chosenId?: string | null): Choice[] {
  return choices(
    useServerData(listPlants, {}, ["masters"]).data?.plants,
    chosenId,
  );
}
