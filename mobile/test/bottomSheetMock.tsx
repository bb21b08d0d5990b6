/** Stands in for @gorhom/bottom-sheet, whose own mock renders a closed sheet's content. */
import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useState,
} from "react";
import { TextInput, View } from "react-native";

interface ModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss(): void;
}

export function BottomSheetModal({
  ref,
  onDismiss,
  children,
}: PropsWithChildren<ModalProps>): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      queueMicrotask(onDismiss);
    },
  }));
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = View;
export const BottomSheetScrollView = View;
export const BottomSheetTextInput = TextInput;
