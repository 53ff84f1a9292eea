import { randomUUID } from "node:crypto";
import type { Endpoint } from "@milkshed/domain/endpoints/endpoint";
import type { Masters } from "@milkshed/domain/endpoints/sync";
import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import type { LocalDatabase } from "@/services/localDatabase";
import { ServerError, type ServerService } from "@/services/server";
import type { Services } from "@/services/services";
import { localEmitter } from "../../dev/stand-ins/local-emitter";
import {
  type Serve,
  serveHauls,
  serveMasters,
  serveMessages,
} from "../../dev/stand-ins/memory-server/routes";
import { fixedToken, signInStandIn } from "../support/sign-in-stand-in";

/** The in-memory server's routes, called directly, since these presets have no network. */
function memoryServer(user: User, masters: Masters): ServerService {
  const handlers = new Map();
  const keyOf = ({ method, path }: Endpoint) => `${method} ${path}`;
  const serve: Serve = (endpoint, handler) =>
    handlers.set(keyOf(endpoint), handler);
  serveHauls(serve, masters);
  serveMasters(serve, masters);
  serveMessages(serve);

  return {
    async call(endpoint, input, token) {
      try {
        if (token !== fixedToken(user)) throw new Refusal("signed_out");
        return JSON.parse(
          JSON.stringify(handlers.get(keyOf(endpoint))({ ...input, user })),
        );
      } catch (error) {
        throw error instanceof Refusal
          ? new ServerError(error.status, error.toBody())
          : error;
      }
    },
  };
}

const nothing = async () => undefined;
const unwatched = () => () => undefined;
const answering = <Answer extends string>(answer: Answer) => ({
  getPermission: async () => answer,
  requestPermission: async () => answer,
});

/** All that the app is handed: a phone with every permission, parked at the first farm. */
export function standInServices(
  user: User,
  masters: Masters,
  database: LocalDatabase,
): Services {
  const { lat, lng } = masters.producers[0];
  return {
    server: memoryServer(user, masters),
    signIn: signInStandIn([user]),
    realtime: localEmitter(),
    connectivity: { watch: unwatched },
    now: Date.now,
    loadDevice: async () => ({
      openDatabase: async () => database,
      newId: randomUUID,
      battery: { watch: unwatched },
      scanner: {
        ...answering("granted"),
        Viewfinder: () => null,
        prepare: nothing,
      },
      notifications: {
        ...answering("granted"),
        show: nothing,
        dismissAll: nothing,
        onOpen: unwatched,
      },
      location: {
        ...answering("always"),
        start: async (onFixes) =>
          onFixes([{ lat, lng, at: Date.now(), speed: 0, accuracy: 5 }]),
        stop: nothing,
      },
    }),
  };
}
