import { releaseHeld } from "@milkshed/domain/endpoints/held";
import { editUser } from "@milkshed/domain/endpoints/users";
import { expect, test } from "vitest";
import { clearLink, deadLink } from "../support/phone";
import { about, losingReplies, refusing, startSyncTests, to } from "./harness";

const { server, dairy, farms, onShift } = await startSyncTests();

const signedInAs = (phone) => phone.runtime.session.store.getState().user?.id;

test("a deactivated hauler's work reaches Held through the next driver, who sees none of it", async () => {
  const { hauler, phone, work, held } = await onShift();
  phone.link = losingReplies(to("/sync/tickets"));
  await work.pickUp(farms[0], 10);
  await phone.sync();
  phone.link = deadLink;
  const unsent = await work.pickUp(farms[1], 15);
  await phone.hauler.messenger.send("Last day");
  await work.drive(2);
  await phone.hauler.drafts.write("ticket", { reading: "3" });
  await dairy.admin.call(editUser, {
    params: { id: hauler.user.id },
    body: { active: false },
  });

  phone.link = refusing(to("/sync/handovers"));
  await phone.sync();
  expect(signedInAs(phone)).toBeUndefined();

  await phone.signIn((await server.addUser("hauler")).login);
  expect(phone.haul()).toMatchObject({ ready: true, shift: null, loads: [] });
  expect(phone.queue()).toMatchObject({ items: [], pings: { count: 0 } });
  expect(phone.hauler.messenger.store.getState().messages).toEqual([]);
  expect(await phone.hauler.drafts.read("ticket")).toBeNull();
  await phone.hauler.wipe();

  phone.link = clearLink;
  await phone.sync();
  expect(await held()).toMatchObject([
    { id: unsent },
    { kind: "message" },
    { kind: "pings" },
  ]);
  expect(await phone.database.query("SELECT id FROM outbox")).toEqual([]);
});

test("the office releases a ticket's newest correction, though the hand-over of an earlier one failed once", async () => {
  const { phone, work, held, onServer } = await onShift();
  const ticketId = await work.pickUp(farms[0], 10);
  await phone.sync();
  phone.link = deadLink;
  const earlierId = await work.correct(ticketId, { reading: 11 });
  await work.correct(ticketId, { reading: 12 });
  await phone.runtime.session.signOut();

  phone.link = refusing(about(earlierId));
  await phone.signIn((await server.addUser("hauler")).login);
  phone.link = clearLink;
  await phone.sync();
  const [{ id }] = await held();
  await dairy.dispatcher.call(releaseHeld, {
    params: { id },
    body: { reason: "Checked" },
  });

  expect((await onServer()).tickets).toMatchObject([{ lbs: 1200 }]);
});

test("a locked keychain signs nobody out, and the queue goes once it is unlocked", async () => {
  const { hauler, phone, work, queued } = await onShift();
  phone.keychain.locked = true;
  await phone.restart();
  await work.pickUp(farms[0], 15);
  await phone.sync();
  expect(signedInAs(phone)).toBe(hauler.user.id);
  expect(queued()).toEqual(["load", "ticket"]);

  phone.keychain.locked = false;
  await phone.sync();
  expect(queued()).toEqual([]);
});

test("the queue survives the loss of the tokens, and goes when its hauler signs in again", async () => {
  const { hauler, phone, work, onServer } = await onShift();
  phone.link = deadLink;
  const id = await work.pickUp(farms[0], 15);
  phone.keychain.tokens = null;
  await phone.restart();
  await expect.poll(() => signedInAs(phone)).toBeUndefined();

  phone.link = clearLink;
  await phone.signIn(hauler.login);
  expect(await onServer()).toMatchObject({ tickets: [{ id }], held: [] });
});

test("lanes that all get a 401 share one refresh, and a lost refresh reply costs nothing", async () => {
  const { hauler, phone, work, queued } = await onShift();
  phone.link = deadLink;
  await work.pickUp(farms[0], 15);
  await work.drive(1);
  await phone.hauler.messenger.send("On my way");
  phone.keychain.tokens.accessToken = "expired";
  await phone.restart();

  phone.link = losingReplies(to("/auth/refresh"));
  await phone.sync();
  expect(signedInAs(phone)).toBe(hauler.user.id);
  expect(queued()).toHaveLength(3);

  let refreshes = 0;
  phone.link = (call, send) => {
    refreshes += Number(to("/auth/refresh")(call));
    return send(call);
  };
  await phone.sync();
  expect(refreshes).toBe(1);
  expect(queued()).toEqual([]);
});
