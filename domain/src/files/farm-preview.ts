import type { ImportChange } from "../endpoints/master-files";
import { formatLbs } from "../format";
import { metresBetween } from "../geo";
import { stickUnitLabels } from "../tanks";
import {
  changedFields,
  type PlannedFarm,
  type ProducerFields,
  type TankFields,
} from "./farm-import";
import { noteOn } from "./table";

/** An import's plan in words, for the office to check before anything is saved. */

type Facts = Record<string, string>;

const FAR_METRES = 800_000;

function producerFacts({ name, lat, lng }: ProducerFields): Facts {
  return { Name: name, Position: `${lat}, ${lng}` };
}

function tankFacts({ name, barcode, stickUnit, maxLbs }: TankFields): Facts {
  return {
    Name: name,
    Barcode: barcode,
    Stick: stickUnitLabels[stickUnit],
    Capacity: maxLbs ? formatLbs(maxLbs) : "",
  };
}

function detailsOf(before: Facts | null, after: Facts): string[] {
  const { Name, ...others } = after;
  return before
    ? changedFields(before, after).map(
        (fact) => `${fact} from ${before[fact] || "none"} to ${after[fact]}`,
      )
    : Object.values(others).filter(Boolean);
}

/** What changes comes before what is new, since that is where a mistake does harm. */
export function describeImport(farms: readonly PlannedFarm[]): ImportChange[] {
  const changes = farms.flatMap(
    ({ line, before, after, tanks }): ImportChange[] => {
      const farm = { producerNo: after.producerNo, producerName: after.name };
      return [
        {
          ...farm,
          line,
          tankName: null,
          added: !before,
          details: detailsOf(
            before && producerFacts(before),
            producerFacts(after),
          ),
        },
        ...tanks.map((tank) => ({
          ...farm,
          line: tank.line,
          tankName: tank.after.name,
          added: !tank.before,
          details: detailsOf(
            tank.before && tankFacts(tank.before),
            tankFacts(tank.after),
          ),
        })),
      ];
    },
  );
  return changes
    .filter(({ details }) => details.length > 0)
    .sort((a, b) => Number(a.added) - Number(b.added));
}

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** Warnings about values that are valid but usually a mistake. `timeZone` is the dairy's. */
export function listImportWarnings(
  farms: readonly PlannedFarm[],
  existing: readonly ProducerFields[],
  timeZone: string,
): string[] {
  const all = [
    ...existing,
    ...farms.filter(({ before }) => !before).map(({ after }) => after),
  ];
  const middle = {
    lat: median(all.map(({ lat }) => lat)),
    lng: median(all.map(({ lng }) => lng)),
  };
  const paddedLength = median(
    all
      .filter(({ producerNo }) => /^0\d+$/.test(producerNo))
      .map(({ producerNo }) => producerNo.length),
  );
  const isShort = ({ producerNo }: ProducerFields): boolean =>
    /^[1-9]\d*$/.test(producerNo) && producerNo.length < paddedLength;

  const isFar = (producer: ProducerFields): boolean =>
    metresBetween(producer, middle) > FAR_METRES;
  // If most longitudes lack their sign, the median is wrong too and `isFar` finds none of them.
  const isMedianMisplaced = timeZone.startsWith("America/") && middle.lng > 0;

  return [
    ...noteOn(
      farms.filter(({ before, after }) => !before && isShort(after)),
      "a producer number shorter than the others. Check that it has not lost its zeros.",
    ),
    ...noteOn(
      farms.filter(({ after }) => isMedianMisplaced && after.lng > 0),
      "a longitude with no minus sign, which is not in the Americas.",
    ),
    ...noteOn(
      farms.filter(({ after }) => !isMedianMisplaced && isFar(after)),
      "far from your other farms. Check the latitude and the longitude’s minus sign.",
    ),
    ...noteOn(
      farms.filter(({ before }) => before?.active === false),
      "a deactivated producer, which stays deactivated.",
    ),
  ];
}
