import { getDairy } from "@milkshed/domain/endpoints/masters";
import { QueryClientProvider } from "@tanstack/react-query";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { DairyContext } from "@/hooks/useDairy";
import { Density } from "@/hooks/useDensity";
import { useRuntime } from "@/hooks/useRuntime";
import { useServerData } from "@/hooks/useServerData";
import { createQueryClient, followChanges } from "./queryClient";

/** Pages wait for the dairy, since every date on them depends on its time zone. */
function WithDairy({ children }: PropsWithChildren): ReactElement {
  const { data, error, refetch } = useServerData(getDairy, {}, ["masters"]);
  if (data) return <DairyContext value={data}>{children}</DairyContext>;
  return error ? (
    <ErrorState
      title="Milkshed can’t be reached"
      body={error.message}
      onRetry={refetch}
    />
  ) : (
    <LoadingState />
  );
}

/** What every portal page stands on. The fetched data goes when the user signs out. */
export function OfficeProviders({ children }: PropsWithChildren): ReactElement {
  const { live } = useRuntime();
  const [client] = useState(createQueryClient);
  useEffect(() => followChanges(client, live), [client, live]);
  useEffect(() => () => client.clear(), [client]);

  return (
    <Density value="desk">
      <QueryClientProvider client={client}>
        <WithDairy>{children}</WithDairy>
      </QueryClientProvider>
    </Density>
  );
}
