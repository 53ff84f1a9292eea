import {
  getThreadPage,
  markMessagesRead,
} from "@milkshed/domain/endpoints/messages";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/hooks/useRuntime";
import { useCall, useUser } from "@/hooks/useUser";
import type { WaitingMessage } from "@/messaging/officeOutbox";
import { threadMessages } from "@/messaging/threadMessages";
import type { ThreadMessage } from "@/runtime/haulerRuntime";
import { threadKey } from "./threadCache";
import { useOutbox } from "./useOutbox";

interface Thread {
  messages: ThreadMessage[];
  refused: WaitingMessage[];
  /** False until the newest page has come. */
  loaded: boolean;
  error: Error | null;
  hasEarlier: boolean;
  unreadEarlier: boolean;
  reload: () => unknown;
  loadEarlier: () => Promise<unknown>;
  markRead: (ids: string[]) => void;
  send: (body: string) => Promise<void>;
  discard: (id: string) => Promise<void>;
}

/** One hauler's thread as the office sees it. `useOfficeMessages` feeds it the live events. */
export function useThread(haulerId: string): Thread {
  const { services } = useRuntime();
  const user = useUser();
  const call = useCall();
  const outbox = useOutbox();
  const { waiting } = useStore(outbox.store);

  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: threadKey(haulerId),
      queryFn: ({ pageParam }) =>
        call(getThreadPage, {
          params: { id: haulerId },
          query: { before: pageParam || undefined },
        }),
      initialPageParam: 0,
      getNextPageParam: (page) =>
        page.hasEarlier ? page.messages[0]?.position : undefined,
      meta: { topics: ["messages"] },
      // Live events make a closed thread look fresh, although it may have missed some.
      refetchOnMount: "always",
    },
  );
  const { mutate: markRead } = useMutation({
    mutationFn: (ids: string[]) => call(markMessagesRead, { body: { ids } }),
    networkMode: "online",
    retry: 10,
  });

  const { messages, refused } = useMemo(() => {
    const stored = [...(data?.pages ?? [])]
      .reverse()
      .flatMap((page) => page.messages);
    const unsent = waiting.filter(
      ({ message }) => message.conversationId === haulerId,
    );
    const sending = unsent
      .filter(({ refusal }) => !refusal)
      .map(({ message }) => message);
    return {
      messages: threadMessages(stored, sending, user),
      refused: unsent.filter(({ refusal }) => refusal),
    };
  }, [data, waiting, haulerId, user]);

  return {
    messages,
    refused,
    loaded: data !== undefined,
    error,
    hasEarlier: hasNextPage,
    unreadEarlier: data?.pages.at(-1)?.unreadEarlier ?? false,
    reload: refetch,
    loadEarlier: () =>
      fetchNextPage({ throwOnError: true, cancelRefetch: false }),
    markRead,
    send: (body) =>
      outbox.add({
        id: randomUUID(),
        conversationId: haulerId,
        body,
        sentAt: new Date(services.now()).toISOString(),
      }),
    discard: outbox.discard,
  };
}
