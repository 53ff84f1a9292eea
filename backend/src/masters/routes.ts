import {
  importProducers,
  previewChart,
  previewImport,
} from "@milkshed/domain/endpoints/master-files";
import * as masters from "@milkshed/domain/endpoints/masters";
import {
  getChart,
  pullMasters,
  pullTodaysMasters,
} from "@milkshed/domain/endpoints/sync";
import { readChartFile } from "@milkshed/domain/files/chart-file";
import { readFarmFile } from "@milkshed/domain/files/farm-file";
import { readTogether } from "../db/database";
import type { Context } from "../http/context";
import { readTable } from "./csv";
import { readDairy, saveDairy } from "./dairy";
import { readFarm, readTankDetail, searchFarms, searchTanks } from "./farms";
import { readFeed, readTodaysMasters } from "./feed";
import { applyImport, prepareImport } from "./import";
import { addPlant, changePlant, readPlants } from "./plants";
import { addProducer, changeProducer } from "./producers";
import { readSummary } from "./summary";
import { addTank, changeTank, readChart } from "./tanks";
import { addTruck, changeTruck, readTrucks } from "./trucks";
import { createCommitter } from "./writing";

export function serveMasters(context: Context): void {
  const { db, now, serve } = context;
  const commit = createCommitter(context, ["masters"]);

  serve(pullMasters, ({ actor, query }) =>
    readTogether(db, (tx) => readFeed(tx, actor, query.since)),
  );
  serve(pullTodaysMasters, ({ actor }) =>
    readTogether(db, (tx) => readTodaysMasters(tx, actor.id, now())),
  );
  serve(getChart, ({ params }) => readChart(db, params.id));
  serve(masters.getMastersSummary, () => readSummary(db));

  serve(masters.getDairy, () => readDairy(db));
  serve(masters.putDairy, ({ body }) =>
    commit(({ tx }) => saveDairy(tx, body)),
  );

  serve(masters.listProducers, ({ query }) => searchFarms(db, query));
  serve(masters.getProducer, ({ params }) => readFarm(db, params.id));
  serve(masters.createProducer, ({ body }) =>
    commit((write) => addProducer(write, body)),
  );
  serve(masters.updateProducer, ({ params, body }) =>
    commit((write) => changeProducer(write, params.id, body)),
  );

  serve(masters.listTanks, ({ query }) => searchTanks(db, query));
  serve(masters.getTank, ({ params }) => readTankDetail(db, params.id));
  serve(masters.createTank, ({ body }) =>
    commit((write) => addTank(write, body)),
  );
  serve(masters.updateTank, ({ params, body }) =>
    commit((write) => changeTank(write, params.id, body)),
  );

  serve(masters.listPlants, async () => ({ plants: await readPlants(db) }));
  serve(masters.createPlant, ({ body }) =>
    commit((write) => addPlant(write, body)),
  );
  serve(masters.updatePlant, ({ params, body }) =>
    commit((write) => changePlant(write, params.id, body)),
  );

  serve(masters.listTrucks, async () => ({ trucks: await readTrucks(db) }));
  serve(masters.createTruck, ({ body }) =>
    commit((write) => addTruck(write, body)),
  );
  serve(masters.updateTruck, ({ params, body }) =>
    commit((write) => changeTruck(write, params.id, body)),
  );

  serve(previewChart, async ({ body }) => readChartFile(readTable(body)));
  serve(previewImport, async ({ body }) => {
    const file = readFarmFile(readTable(body));
    return (await readTogether(db, (tx) => prepareImport(tx, file))).preview;
  });
  serve(importProducers, async ({ query, body }) => {
    const file = readFarmFile(readTable(body));
    return commit((write) => applyImport(write, file, query.fingerprint));
  });
}
