import { countUnreadMessages } from "@milkshed/domain/endpoints/messages";
import { useServerData } from "@/hooks/useServerData";

export function useUnreadCount(): number | undefined {
  return useServerData(countUnreadMessages, {}, ["messages"]).data?.unread;
}
