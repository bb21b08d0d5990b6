import { useSegments } from "expo-router";
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, SCREEN_MARGIN } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

// Leaves room for the error or hint under the focused field.
const FOCUSED_FIELD_CLEARANCE = 64;

/** The space under a screen's last content. On a tab, the tab bar covers the home bar. */
export function useBottomPadding(): number {
  const segments: string[] = useSegments();
  const [isTab] = useState(segments.includes("(tabs)"));
  const { bottom } = useSafeAreaInsets();
  return isTab ? SCREEN_MARGIN : bottom + CARD_GAP;
}

/** A header over content that scrolls by itself, such as a GroupedList. */
export function Screen({
  header,
  children,
}: PropsWithChildren<{ header?: ReactNode }>): ReactElement {
  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      {header}
      {children}
    </View>
  );
}

interface ScrollScreenProps {
  /** Stays in place. */
  header?: ReactNode;
  /** Scrolls with the content. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen(props: PropsWithChildren<ScrollScreenProps>): ReactElement {
  const { header, hero, footer, onRefresh, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshControl = onRefresh && (
    <RefreshControl
      {...refreshProps}
      tintColor={colors.muted}
      progressViewOffset={hero ? insets.top : 0}
    />
  );
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        extraKeyboardSpace={footer ? -insets.bottom : 0}
        keyboardShouldPersistTaps="handled"
        // A hardware keyboard can then scroll content whose controls are all disabled.
        tabIndex={0}
        contentContainerStyle={styles.scrollContent}
        refreshControl={refreshControl}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y !== 0)}
      >
        {hero}
        <View style={[styles.content, !footer && { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {/* The status bar's light icons need navy behind them once the hero has moved. */}
      {hero && isScrolled ? (
        <View style={[styles.statusBar, { height: insets.top, backgroundColor: colors.header }]} />
      ) : null}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingBottom, backgroundColor: colors.background, borderColor: colors.border },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: SCREEN_MARGIN, gap: CARD_GAP },
  statusBar: { position: "absolute", top: 0, left: 0, right: 0 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, gap: 10, borderTopWidth: 1 },
});
