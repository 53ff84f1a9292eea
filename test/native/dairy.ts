import { randomUUID } from "node:crypto";
import type { Masters } from "@milkshed/domain/endpoints/sync";
import type { User } from "@milkshed/domain/records/user";
import { evenChart, farmSpot, today } from "../support/dairy";

const master = () => ({ id: randomUUID(), active: true });

export const hauler: User = {
  ...master(),
  authId: randomUUID(),
  name: "Harper Hauler",
  email: "harper@example.com",
  role: "hauler",
  licenceNo: "WI-55501",
};

const plant = {
  ...master(),
  ...farmSpot,
  name: "Lakeside Plant",
  barcode: "PLANT-1",
};
const producers = ["Birch Hollow", "Stone Fence"].map((name, index) => ({
  ...master(),
  ...farmSpot,
  name,
  producerNo: `0041${index}`,
}));

export const masters: Masters = {
  producers,
  tanks: producers.map(({ id, producerNo }) => ({
    ...master(),
    producerId: id,
    name: "Tank 1",
    barcode: `TANK-${producerNo}`,
    stickUnit: "number",
    maxLbs: 60_000,
    chartId: randomUUID(),
    chart: evenChart,
  })),
  plants: [plant],
  trucks: [
    { ...master(), code: "12", barcode: "TRUCK-12", capacityLbs: 50_000 },
  ],
  routes: [
    {
      ...master(),
      name: "North Ridge",
      date: today(),
      haulerId: hauler.id,
      plantId: plant.id,
      stops: producers.map(({ id }) => id),
      status: "planned",
    },
  ],
};
