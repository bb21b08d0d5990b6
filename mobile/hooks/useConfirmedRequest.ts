import { useMutation } from "@tanstack/react-query";

import type { ApiError } from "@/api/errors";
import { refreshAccountData } from "@/api/queryClient";

import { useItemSheet } from "./useItemSheet";

interface ConfirmedRequest<Item> {
  item: Item | undefined;
  open: (item: Item) => void;
  /** Spread these on a ConfirmSheet and on its action. */
  sheetProps: { isOpen: boolean; onClose: () => void; error: ApiError | null };
  actionProps: { isLoading: boolean; onPress: () => void };
}

/** A request that the user confirms in a sheet, which closes once the screen shows the change. */
export function useConfirmedRequest<Item>(
  sendRequest: (item: Item) => Promise<unknown>,
): ConfirmedRequest<Item> {
  const { item, open, controls } = useItemSheet<Item>();
  const request = useMutation({
    mutationFn: (confirmedItem: Item) => sendRequest(confirmedItem),
    onSuccess: () => refreshAccountData().then(controls.onClose),
    // A failure can mean that the screen is out of date.
    onError: () => void refreshAccountData(),
  });
  return {
    item,
    open: (selectedItem) => {
      request.reset();
      open(selectedItem);
    },
    sheetProps: { ...controls, error: request.error },
    actionProps: {
      isLoading: request.isPending,
      onPress: () => item !== undefined && request.mutate(item),
    },
  };
}
