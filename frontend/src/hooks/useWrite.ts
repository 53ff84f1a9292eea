import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import type { Topic } from "@milkshed/domain/events";
import { type CallServer, ServerError } from "@/services/server";
import { useRefresh } from "./useServerData";
import { useCall } from "./useUser";

const HTTP_CONFLICT = 409;

/**
 * Returns a `CallServer` for writes, which settles after the queries on `topics` have been refetched.
 * A conflict refetches them too, because it means that the cached data is stale.
 */
export function useWrite(...topics: Topic[]): CallServer {
  const call = useCall();
  const refresh = useRefresh();
  return async <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
  ): Promise<ReplyOf<E>> => {
    try {
      const reply = await call(endpoint, input);
      await refresh(...topics);
      return reply;
    } catch (error) {
      if (error instanceof ServerError && error.status === HTTP_CONFLICT)
        await refresh(...topics);
      throw error;
    }
  };
}
