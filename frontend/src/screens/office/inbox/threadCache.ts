import type { ThreadPage } from "@milkshed/domain/endpoints/messages";
import type { ServerEvents } from "@milkshed/domain/events";
import type { Message } from "@milkshed/domain/records/message";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";

/** A thread is cached as pages, the newest first. */
export const threadKey = (haulerId: string): string[] => ["thread", haulerId];

function changeThread(
  client: QueryClient,
  haulerId: string,
  change: (pages: ThreadPage[]) => ThreadPage[],
): void {
  const queryKey = threadKey(haulerId);
  client.setQueryData<InfiniteData<ThreadPage>>(
    queryKey,
    (thread) => thread && { ...thread, pages: change(thread.pages) },
  );
  // A fetch that is under way may have read the thread before this change, and would undo it.
  if (client.isFetching({ queryKey }))
    void client
      .cancelQueries({ queryKey })
      .then(() => client.invalidateQueries({ queryKey }));
}

export function cacheMessage(client: QueryClient, message: Message): void {
  changeThread(client, message.conversationId, (pages) => {
    const [newest, ...earlier] = pages;
    const known = pages.some((page) =>
      page.messages.some(({ id }) => id === message.id),
    );
    if (!newest || known) return pages;
    const messages = [...newest.messages, message].sort(
      (a, b) => a.position - b.position,
    );
    return [{ ...newest, messages }, ...earlier];
  });
}

export function cacheReceipt(
  client: QueryClient,
  { conversationId, ids, readAt }: ServerEvents["message.read"],
): void {
  changeThread(client, conversationId, (pages) =>
    pages.map((page) => ({
      ...page,
      messages: page.messages.map((message) =>
        ids.includes(message.id) ? { ...message, readAt } : message,
      ),
    })),
  );
}
