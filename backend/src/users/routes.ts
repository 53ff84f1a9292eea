import {
  addUser,
  editUser,
  inviteUser,
  listUsers,
  signOutUser,
} from "@milkshed/domain/endpoints/users";
import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import type { FastifyRequest } from "fastify";
import { mailInvitation } from "../auth/letters";
import { endSessionsOf } from "../auth/sessions";
import type { Context } from "../http/context";
import { allUsers, changeUser, createUser, readUser } from "./accounts";

export function serveUsers(context: Context): void {
  const { serve, db, now, publish, closeSockets } = context;

  function announce(userId: string): void {
    publish(
      { office: true, userIds: [userId] },
      { type: "changed", data: { topics: ["masters"] } },
    );
  }

  async function invite(
    user: User,
    request: FastifyRequest,
  ): Promise<"sent" | "failed"> {
    try {
      // The address at which the administrator reached the portal.
      await mailInvitation(
        context,
        user,
        `${request.protocol}://${request.host}`,
      );
      return "sent";
    } catch (err) {
      request.log.error({ err }, "An invitation was not mailed");
      return "failed";
    }
  }

  serve(listUsers, async () => ({ users: await allUsers(db, now()) }));

  serve(addUser, async ({ body, request }) => {
    const user = await createUser(db, body);
    announce(user.id);
    if (body.password || !user.active) return user;
    return { ...user, invitation: await invite(user, request) };
  });

  serve(editUser, async ({ params, body }) => {
    const { user, signedOut } = await changeUser(db, params.id, body);
    if (signedOut) closeSockets({ userId: user.id });
    announce(user.id);
    return user;
  });

  serve(inviteUser, async ({ params, request }) => {
    const user = await readUser(db, params.id);
    if (!user.active) throw new Refusal("user_inactive");
    if ((await invite(user, request)) === "failed")
      throw new Refusal("mail_failed");
    return {};
  });

  serve(signOutUser, async ({ params }) => {
    const user = await readUser(db, params.id);
    await endSessionsOf(db, user.id);
    closeSockets({ userId: user.id });
    announce(user.id);
    return {};
  });
}
