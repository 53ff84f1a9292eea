import {
  officeEndpoint,
  type officeKinds,
} from "@milkshed/domain/endpoints/sync";
import type {
  OperationBody,
  OperationReply,
} from "@milkshed/domain/operations";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { useRuntime } from "./useRuntime";
import { useWrite } from "./useWrite";

type Kind = (typeof officeKinds)[number];

type SendOperation = <K extends Kind>(
  kind: K,
  content: Omit<OperationBody<K>, "id" | "at"> & { id?: string },
) => Promise<OperationReply<K>>;

/** Sends the office's haul operations. The same content keeps its id, so a retry after a lost reply doubles nothing. */
export function useOfficeOperation(): SendOperation {
  const write = useWrite("loads", "tickets", "held", "routes", "fleet");
  const { services } = useRuntime();
  const ids = useRef(new Map<string, string>());

  return (async (kind: Kind, content: object) => {
    const key = kind + JSON.stringify(content);
    const id = ids.current.get(key) ?? randomUUID();
    ids.current.set(key, id);
    const body = { id, at: new Date(services.now()).toISOString(), ...content };
    return write(officeEndpoint(kind), { body: body as OperationBody<Kind> });
  }) as SendOperation;
}
