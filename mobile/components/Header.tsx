import { LinearGradient } from "expo-linear-gradient";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SCREEN_MARGIN, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { goBack } from "@/utils/navigation";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A tab's large title, without a back button. */
  isRoot?: boolean;
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, isRoot, actions }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={8} style={styles.titleBar}>
      {!isRoot && <IconButton icon={ChevronLeft} label={t("common.back")} onPress={goBack} />}
      <Column grow>
        <Text
          role="heading"
          variant={isRoot ? "heading" : "title"}
          color="headerText"
          align={isRoot ? undefined : "center"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="headerMuted" align="center" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={8} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

/** The flat navy surface under the status bar. */
export function HeaderSurface({ children }: PropsWithChildren): ReactElement {
  const surface = { paddingTop: useSafeAreaInsets().top + 8, backgroundColor: useColors().header };
  return <View style={[styles.surface, surface]}>{children}</View>;
}

export function Header({
  children,
  ...titleProps
}: PropsWithChildren<TitleBarProps>): ReactElement {
  return (
    <HeaderSurface>
      <TitleBar {...titleProps} />
      {children}
    </HeaderSurface>
  );
}

type GradientProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

export function NavyGradient({ style, children }: GradientProps): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.headerGradientStart, colors.header]}
      locations={[0, 0.68]}
      start={{ x: 0.7, y: 0 }}
      end={{ x: 0.4, y: 1 }}
      style={[{ paddingTop: useSafeAreaInsets().top + 8 }, style]}
    >
      {children}
    </LinearGradient>
  );
}

/** The tall, rounded header that shows a balance or a result. */
export function Hero({ children }: PropsWithChildren): ReactElement {
  return <NavyGradient style={[styles.surface, styles.hero]}>{children}</NavyGradient>;
}

const styles = StyleSheet.create({
  titleBar: { minHeight: SIZES.touchTarget },
  actions: { minWidth: SIZES.touchTarget },
  surface: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14, gap: 12 },
  hero: {
    paddingBottom: 20,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
});
