import { useQuery } from "@tanstack/react-query";

import { queryClient } from "@/api/queryClient";
import { useServices } from "@/context/environment";
import type { PushPermission } from "@/services/push";

const QUERY_KEY = ["pushPermission"];

/** The permission is read again when the app returns from Settings. */
export function usePushPermission(): {
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
} {
  const { push } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    meta: { isTransient: true },
    staleTime: 0,
  });
  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await push.requestPermission());
  }
  return { permission: query.data, requestPermission };
}
