import { useHome } from "@/features/lines/useHome";

export function useMissedCallCount(): number {
  return useHome().data?.missedCallCount ?? 0;
}
