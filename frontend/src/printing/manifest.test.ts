import { expect, it } from "vitest";
import {
  aDelivery,
  aHaul,
  aLoad,
  aTicket,
} from "../../../test/support/haul-views";
import { manifestPage } from "./manifest";

const name = `O'Brien & Müller, "Nord"`;
const haul = aHaul({
  producers: {
    a: { id: "a", name, producerNo: "00417", lat: 0, lng: 0, active: true },
  },
});

const wordsOf = (page: string) =>
  page
    .replace(/<[^>]*>/g, " ")
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code));

it("keeps an awkward name, leading zeros and a note's line break whole", () => {
  const words = wordsOf(
    manifestPage(
      haul,
      aLoad([aTicket("a", 11_240, { note: "Gate stuck\nUse the lane" })], {
        seals: ["0071", "0072"],
      }),
    ),
  );
  for (const expected of [
    name,
    "00417",
    "Gate stuck\nUse the lane",
    "11,240 lbs",
    "0071, 0072",
    "Truck 12",
    "WI-55501",
  ])
    expect(words).toContain(expected);
});

it.each(["=1+1", "<b>hi</b>"])(
  "prints %s as plain text wherever it was typed",
  (typed) => {
    const load = aLoad(
      [aTicket("a", 1, { note: typed, sampleBarcode: typed })],
      { seals: [typed], cancelReason: typed },
    );
    const page = manifestPage(
      { ...haul, dairy: { ...haul.dairy, name: typed } },
      load,
    );
    expect(page).not.toContain("<b>");
    expect(wordsOf(page).split(typed)).toHaveLength(6);
  },
);

it("leaves out what was voided, and gives the variance only once the load is closed", () => {
  const load = aLoad(
    [aTicket("a", 40_000), aTicket("a", 7777, { voided: true })],
    {
      status: "delivering",
      deliveries: [aDelivery(38_000), aDelivery(8888, { voided: true })],
    },
  );
  expect(wordsOf(manifestPage(haul, load))).not.toMatch(/7,777|8,888|under/);
  expect(wordsOf(manifestPage(haul, { ...load, status: "closed" }))).toContain(
    "2,000 lbs under (5.00%), more than 2%",
  );
});
