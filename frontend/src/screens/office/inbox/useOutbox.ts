import AsyncStorage from "@react-native-async-storage/async-storage";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useCall, useUser } from "@/hooks/useUser";
import {
  createOfficeOutbox,
  type OfficeOutbox,
} from "@/messaging/officeOutbox";
import type { CallServer } from "@/services/server";
import { cacheMessage } from "./threadCache";

// The query client lasts as long as a sign-in, so the sidebar and the inbox share one outbox through it.
const outboxes = new WeakMap<QueryClient, OfficeOutbox>();

function outboxOf(
  client: QueryClient,
  userId: string,
  call: CallServer,
): OfficeOutbox {
  const outbox =
    outboxes.get(client) ??
    createOfficeOutbox({
      storage: AsyncStorage,
      userId,
      call,
      onStored: (message) => cacheMessage(client, message),
    });
  outboxes.set(client, outbox);
  return outbox;
}

export function useOutbox(): OfficeOutbox {
  return outboxOf(useQueryClient(), useUser().id, useCall());
}
