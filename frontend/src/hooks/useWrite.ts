import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import type { Topic } from "@milkshed/domain/events";
import type { CallServer } from "@/services/server";
import { useRefresh } from "./useServerData";
import { useCall } from "./useUser";

/** A call that changes something. It resolves once the screen shows the change to these topics. */
export function useWrite(...topics: Topic[]): CallServer {
  const call = useCall();
  const refresh = useRefresh();
  return async <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
  ): Promise<ReplyOf<E>> => {
    const reply = await call(endpoint, input);
    await refresh(...topics);
    return reply;
  };
}
