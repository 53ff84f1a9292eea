import { clearLink, type Link } from "../support/phone";
import { audit } from "./audit";
import { BREAK_IDEMPOTENCY_SQL } from "./break-idempotency";
import { type Cab, createCab } from "./cab";
import { chanceFrom } from "./chance";
import { driverOf } from "./driver";
import { officeOf } from "./office";
import { createWorld, type World } from "./world";

const OFFICE_ACTS_PER_STEP = 0.3;
const SHIFTS_PER_SERVER_RESTART = 8;
const SHIFTS_PER_DATABASE_DISCONNECTION = 13;
const SHIFTS_PER_CHANGE_OF_DRIVER = 11;

interface Plan {
  shifts: number;
  /** Fixes each actor's stream of choices. How their requests interleave is left to real timing. */
  seed: string;
  phones?: number;
  /** Intercepts each request after the network's faults have been applied. */
  tamper?: Link;
  /** Runs `BREAK_IDEMPOTENCY_SQL` first, to check that the audit can fail. */
  breakIdempotency?: boolean;
  onShift?(finished: number): void;
}

async function workShifts(
  world: World,
  cabs: Cab[],
  { shifts, seed, onShift }: Plan,
) {
  const act = officeOf(world, cabs, chanceFrom(`${seed} office`));
  let office = Promise.resolve();
  let started = 0;
  let finished = 0;

  const meanwhile = (work: () => Promise<void>) =>
    void (office = office.then(work));

  await Promise.all(
    cabs.map(async (cab) => {
      const workShift = driverOf(
        world,
        cab,
        () => cab.chance.of(OFFICE_ACTS_PER_STEP) && meanwhile(act),
      );
      while (started < shifts) {
        const shift = ++started;
        // Without backpressure, queued office actions and restarts would run after the last shift.
        await office;
        if (shift % SHIFTS_PER_SERVER_RESTART === 0)
          meanwhile(world.restartServer);
        if (shift % SHIFTS_PER_DATABASE_DISCONNECTION === 0)
          meanwhile(world.terminateConnections);
        await workShift();
        if (shift % SHIFTS_PER_CHANGE_OF_DRIVER === 0) await cab.changeDriver();
        onShift?.(++finished);
      }
    }),
  );
  await office;
}

/** Back at the depot, on a good link. What is still refused goes to dispatch. */
async function comeHome({ network, phone }: Cab) {
  Object.assign(network, { signal: true, rough: false });
  await phone.sync();
  await network.quiet();
  await phone.sync();
  for (const { refused, body } of phone.queue().items)
    if (refused) await phone.hauler.handToDispatch(body.id);
  await phone.sync();
}

/** Works whole shifts on several phones through every kind of fault, then says what went wrong and what befell them. */
export async function simulate(plan: Plan) {
  const { seed, phones = 4, tamper = clearLink } = plan;
  const world = await createWorld();
  const cabs: Cab[] = [];
  try {
    if (plan.breakIdempotency) await world.rows(BREAK_IDEMPOTENCY_SQL);
    while (cabs.length < phones)
      cabs.push(await createCab(world, `${seed} truck ${cabs.length}`, tamper));
    await workShifts(world, cabs, plan);
    await Promise.all(cabs.map(comeHome));
    for await (const problem of audit(world, cabs))
      world.problems.push(problem);
    return { problems: world.problems, tally: world.tally };
  } finally {
    await Promise.all(cabs.map(({ phone }) => phone.dispose()));
    await world.server.stop();
  }
}
