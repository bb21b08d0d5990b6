import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, COLOR_SCHEMES, RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Row } from "./Stack";
import { Text } from "./Text";

/** True inside a sheet, where inputs must tell the sheet about the keyboard. */
export const IsInSheetContext = createContext(false);

export interface SheetControls {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControls {
  title?: string;
  titleAccessory?: ReactNode;
  /** Keeps the sheet open, for example while its request is in flight. */
  isLocked?: boolean;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useColors().card }]} />;
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().fieldBorder }]} />;
}

/** A bottom sheet as tall as its content. Keep its input state in a component inside it. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement {
  const { isOpen, onClose, title, titleAccessory, isLocked = false, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (!isLocked) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isLocked, onClose]);

  function handleDismiss(): void {
    // False when the owner closed the sheet and already knows.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.62}
        style={[backdropProps.style, styles.backdrop]}
        pressBehavior={isLocked ? "none" : "close"}
        accessibilityLabel={t("common.close")}
        accessibilityHint=""
      />
    ),
    [isLocked, t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title ?? t("common.confirm")}
          style={[styles.content, { paddingBottom: insets.bottom + CARD_GAP }]}
        >
          {title ? (
            <Row gap={12}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              {titleAccessory}
            </Row>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLOR_SCHEMES.light.scrim },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: "center", width: 40, height: 4, marginVertical: 10, borderRadius: 2 },
  content: { paddingHorizontal: 20, paddingTop: 8, gap: CARD_GAP },
  title: { flex: 1 },
});
