import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import { useRefresh } from "@/hooks/useServerData";
import { useCall } from "@/hooks/useUser";
import type { CallServer } from "@/services/server";

/** A call that changes the masters. It resolves once the lists on screen show the change. */
export function useSave(): CallServer {
  const call = useCall();
  const refresh = useRefresh();
  return async <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
  ): Promise<ReplyOf<E>> => {
    const reply = await call(endpoint, input);
    await refresh("masters");
    return reply;
  };
}
