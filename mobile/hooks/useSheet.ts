import { useCallback, useState } from "react";

interface SheetState {
  open: () => void;
  /** Spread these on the sheet. */
  controls: { isOpen: boolean; onClose: () => void };
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const onClose = useCallback(() => setIsOpen(false), []);
  return { open, controls: { isOpen, onClose } };
}
