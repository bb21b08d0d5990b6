import type { UseMutationResult } from "@tanstack/react-query";
import { useMutation } from "@tanstack/react-query";

import type { ApiError } from "@/api/errors";
import {
  blockCaller,
  getListBlockedCallersQueryKey,
  unblockCaller,
} from "@/api/generated/endpoints";
import { queryClient } from "@/api/queryClient";

interface BlockChange {
  msisdn: string;
  isBlocked: boolean;
}

export function useBlocking(): UseMutationResult<void, ApiError, BlockChange> {
  return useMutation({
    mutationFn: ({ msisdn, isBlocked }: BlockChange) =>
      isBlocked ? blockCaller({ msisdn }) : unblockCaller(msisdn),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getListBlockedCallersQueryKey() }),
  });
}
