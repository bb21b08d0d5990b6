import type { UseQueryResult } from "@tanstack/react-query";
import { z } from "zod/v3";

import { useGetHome } from "@/api/generated/endpoints";
import type { Home } from "@/api/generated/endpoints.schemas";
import { useStoredValue } from "@/hooks/useStoredValue";
import { defineStoredValue } from "@/utils/storage";

/** The linked line that the user switched to; null is the primary line. */
export const storedActiveMsisdn = defineStoredValue({
  scope: "account",
  name: "activeMsisdn",
  schema: z.string().nullable(),
  defaultValue: null,
});

/** A line with its packages and points, and the account's wallet. The default is the active line. */
export function useHome(requestedMsisdn?: string): UseQueryResult<Home> {
  const activeMsisdn = useStoredValue(storedActiveMsisdn);
  const msisdn = requestedMsisdn ?? activeMsisdn;
  return useGetHome<Home>(msisdn ? { msisdn } : undefined);
}

/** The same for the primary line, whichever line is active. */
export function usePrimaryHome(): UseQueryResult<Home> {
  return useGetHome<Home>();
}
