import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import StepIndicator from "react-native-step-indicator";

import { Text } from "@/components/Text";
import { useColors } from "@/hooks/useColors";

const STEPS = ["details", "confirm", "receipt"] as const;
const INDICATOR_SIZE = 24;

export function PaymentSteps({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t("payment.stepLabel", { number: stepIndex + 1 })}
      style={styles.container}
    >
      {/* The library makes each step a control without a label. */}
      <View aria-hidden>
        <StepIndicator
          stepCount={STEPS.length}
          currentPosition={stepIndex}
          labels={STEPS.map((step) => t(`payment.steps.${step}`))}
          renderStepIndicator={({ position }) => (
            <Text
              variant="small"
              weight="bold"
              color={position > stepIndex ? "muted" : "onPrimary"}
              allowFontScaling={false}
            >
              {position + 1}
            </Text>
          )}
          renderLabel={({ position, label }) => (
            <Text
              variant="small"
              weight={position === stepIndex ? "semibold" : "regular"}
              color={position === stepIndex ? "text" : "muted"}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          )}
          customStyles={{
            stepIndicatorSize: INDICATOR_SIZE,
            currentStepIndicatorSize: INDICATOR_SIZE,
            currentStepStrokeWidth: 0,
            separatorStrokeWidth: 2,
            stepIndicatorCurrentColor: colors.primary,
            stepIndicatorFinishedColor: colors.primary,
            stepIndicatorUnFinishedColor: colors.fill,
            separatorFinishedColor: colors.primary,
            separatorUnFinishedColor: colors.fieldBorder,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginHorizontal: -16, pointerEvents: "none" } });
