import { createHash } from "node:crypto";

/** A stream of choices that follows from its seed alone. */
export function chanceFrom(seed: string) {
  let drawn = 0;
  const fraction = () =>
    createHash("md5").update(`${seed} ${drawn++}`).digest().readUInt32BE() /
    2 ** 32;
  const between = (low: number, high: number) =>
    low + Math.floor(fraction() * (high - low + 1));
  return {
    between,
    of: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item | undefined =>
      items[between(0, items.length - 1)],
  };
}

export type Chance = ReturnType<typeof chanceFrom>;
