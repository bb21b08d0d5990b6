import { useQuery } from "@tanstack/react-query";

import type { ApiError } from "@/api/errors";
import { TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";

import { useDebouncedValue } from "./useDebouncedValue";

export interface FormQuery<Data> {
  /** Always belongs to the current input, never to an earlier one. */
  data: Data | undefined;
  error: ApiError | null;
  isLoading: boolean;
  refetch(): void;
}

/** Asks the server about a form's input once typing pauses. A null input asks nothing. */
export function useFormQuery<Input, Data>(
  name: string,
  input: Input | null,
  fetchData: (input: Input) => Promise<Data>,
): FormQuery<Data> {
  const inputJson = JSON.stringify(input);
  const isInputSettled = useDebouncedValue(inputJson) === inputJson;
  const query = useQuery({
    queryKey: [name, inputJson],
    queryFn: () => fetchData(JSON.parse(inputJson)),
    enabled: input !== null && isInputSettled,
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const isLoading = input !== null && (query.isPending || query.isFetching);
  return {
    data: query.isError ? undefined : query.data,
    error: isLoading ? null : query.error,
    isLoading,
    refetch: () => void query.refetch(),
  };
}
