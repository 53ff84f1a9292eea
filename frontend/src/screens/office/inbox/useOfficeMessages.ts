import {
  countUnreadMessages,
  listConversations,
} from "@milkshed/domain/endpoints/messages";
import { isUnreadBy } from "@milkshed/domain/threads";
import { SECOND } from "@milkshed/domain/time";
import { useQueryClient } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "@/hooks/useRuntime";
import { useServerData } from "@/hooks/useServerData";
import { toastMessage } from "@/messaging/toastMessage";
import { cacheMessage, cacheReceipt } from "./threadCache";
import { useOutbox } from "./useOutbox";

const RETRY_EVERY = 15 * SECOND;

/** Keeps messages moving on every page of the portal, and returns the unread count. Mount it once. */
export function useOfficeMessages(
  openThread: (haulerId: string) => void,
): number | undefined {
  const { live, services } = useRuntime();
  const client = useQueryClient();
  const outbox = useOutbox();
  const open = useEffectEvent(openThread);

  useEffect(() => {
    const flush = (): void => void outbox.flush();
    const recount = debounce(
      () => {
        for (const { path } of [listConversations, countUnreadMessages])
          void client.invalidateQueries({ queryKey: [path] });
      },
      250,
      { maxWait: 2 * SECOND },
    );
    const subscriptions = [
      live.on("message.new", (message) => {
        cacheMessage(client, message);
        recount();
        if (isUnreadBy("office", message))
          toastMessage(message, () => open(message.conversationId));
      }),
      live.on("message.read", (receipt) => {
        cacheReceipt(client, receipt);
        recount();
      }),
      live.onConnect(flush),
      services.connectivity.watch(flush),
      outbox.store.subscribe(({ waiting }, before) => {
        if (waiting.length < before.waiting.length) recount();
      }),
    ];
    const timer = setInterval(flush, RETRY_EVERY);
    flush();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearInterval(timer);
      recount.cancel();
    };
  }, [live, services, client, outbox]);

  return useServerData(countUnreadMessages, {}, ["messages"]).data?.unread;
}
