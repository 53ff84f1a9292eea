import { codeKey } from "../barcodes";
import type { Farm } from "../endpoints/masters";
import type { Producer, Tank } from "../records/masters";
import { nextTankName } from "../tanks";
import { farmColumns } from "./farm-columns";
import type { FarmLine, LineProblem } from "./farm-file";
import { quoted } from "./table";

export type ProducerFields = Pick<
  Producer,
  "producerNo" | "name" | "lat" | "lng"
>;
export type TankFields = Pick<
  Tank,
  "name" | "barcode" | "stickUnit" | "maxLbs"
>;

interface PlannedTank {
  line: number;
  before: Tank | null;
  after: TankFields;
}

export interface PlannedFarm {
  line: number;
  before: Farm | null;
  after: ProducerFields;
  tanks: PlannedTank[];
}

/** What the dairy has already. */
interface Existing {
  farms: readonly Farm[];
  /** The name of what carries each barcode, by `codeKey`. */
  labels: ReadonlyMap<string, string>;
}

const MAX_TANKS_PER_FARM = 50;

export function changedFields<Fields extends object>(
  before: NoInfer<Fields> | null,
  after: Fields,
): (keyof Fields)[] {
  return (Object.keys(after) as (keyof Fields)[]).filter(
    (field) => before?.[field] !== after[field],
  );
}

/** What is left of a code once a spreadsheet has treated it as a number. */
const stripped = (code: string): string =>
  codeKey(code).replace(/^0+|[.,]0+$/g, "");

/** Matches a file's lines to producers by number and to tanks by barcode. It plans no removal. */
export function planImport(
  lines: readonly FarmLine[],
  existing: Existing,
): { farms: PlannedFarm[]; problems: LineProblem[] } {
  const known = new Map(existing.farms.map((farm) => [farm.producerNo, farm]));
  const lookalikes = new Map<string, ProducerFields>(
    existing.farms.map((farm) => [stripped(farm.producerNo), farm]),
  );
  const planned = new Map<string, PlannedFarm>();
  const firstLineOf = new Map(
    [...lines]
      .reverse()
      .map(({ barcode = "", line }) => [codeKey(barcode), line]),
  );

  function startFarm({
    line,
    producerNo,
    ...given
  }: FarmLine): PlannedFarm | string {
    const before = known.get(producerNo) ?? null;
    const twin = lookalikes.get(stripped(producerNo));
    if (!before && twin) {
      return `Producer ${producerNo} looks like ${twin.producerNo}, ${twin.name}. Write the number the same way, in a column formatted as text so that it keeps its zeros.`;
    }
    const { name = before?.name, lat = before?.lat, lng = before?.lng } = given;
    if (name === undefined) return `New producer ${producerNo} needs a name.`;
    if (lat === undefined || lng === undefined)
      return `${name} needs a latitude and a longitude.`;

    const farm = {
      line,
      before,
      after: { producerNo, name, lat, lng },
      tanks: [],
    };
    planned.set(producerNo, farm);
    lookalikes.set(stripped(producerNo), farm.after);
    return farm;
  }

  function planTank(
    farm: PlannedFarm,
    barcode: string,
    given: FarmLine,
  ): PlannedTank | string {
    const key = codeKey(barcode);
    if (firstLineOf.get(key) !== given.line)
      return `Barcode ${barcode} is also on line ${firstLineOf.get(key)}.`;

    const tanks = farm.before?.tanks ?? [];
    const same = tanks.find((tank) => codeKey(tank.barcode) === key);
    const unlisted = tanks.filter(
      (tank) =>
        !firstLineOf.has(codeKey(tank.barcode)) &&
        !farm.tanks.some(({ before }) => before === tank),
    );
    const twin = unlisted.find(
      (tank) => stripped(tank.barcode) === stripped(barcode),
    );
    if (!same && existing.labels.has(key))
      return `Barcode ${barcode} belongs to ${existing.labels.get(key)}.`;
    if (!same && twin)
      return `Barcode ${barcode} looks like ${twin.barcode}, on ${twin.name}. Format the column as text so that it keeps its zeros.`;

    // A known name under a new barcode is a tank with a new label.
    const before =
      same ??
      unlisted.find(({ name, active }) => active && name === given.tankName) ??
      null;
    const added = farm.tanks
      .filter((tank) => !tank.before)
      .map(({ after }) => after);
    const after = {
      barcode: same?.barcode ?? barcode,
      name:
        given.tankName ?? before?.name ?? nextTankName([...tanks, ...added]),
      stickUnit: given.stickUnit ?? before?.stickUnit ?? "number",
      maxLbs: given.maxLbs ?? before?.maxLbs ?? null,
    };
    return { line: given.line, before, after };
  }

  /** Adds a line to the plan, or says why not. */
  function take(given: FarmLine): string | null {
    const farm = planned.get(given.producerNo) ?? startFarm(given);
    if (typeof farm === "string") return farm;
    const clash = (["name", "lat", "lng"] as const).find(
      (field) => (given[field] ?? farm.after[field]) !== farm.after[field],
    );
    if (clash) {
      return `${farmColumns[clash][0]} is ${quoted(String(given[clash]))}, but producer ${given.producerNo} has ${quoted(String(farm.after[clash]))} on line ${farm.line}.`;
    }
    if (!given.barcode) return null;
    if (farm.tanks.length === MAX_TANKS_PER_FARM)
      return `Producer ${given.producerNo} has more than ${MAX_TANKS_PER_FARM} tanks. Check its number.`;
    const tank = planTank(farm, given.barcode, given);
    if (typeof tank === "string") return tank;
    farm.tanks.push(tank);
    return null;
  }

  const problems = lines.flatMap((given) => {
    const message = take(given);
    return message ? [{ line: given.line, message }] : [];
  });
  return { farms: [...planned.values()], problems };
}
