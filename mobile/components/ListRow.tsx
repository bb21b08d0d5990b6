import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  /** Goes under the subtitle, where it takes no width from the title. */
  footer?: ReactNode;
  /** What a screen reader says, where the title and subtitle leave out the trailing content. */
  label?: string;
  onPress?: () => void;
  /** Makes the row one choice of several. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, titleColor, leading, trailing, onPress, isSelected, isDisabled } = props;
  const colors = useColors();
  const isChoice = isSelected !== undefined;
  const choiceMark = isSelected ? (
    <CircleCheck size={24} color={colors.green} />
  ) : (
    <Circle size={24} color={colors.fieldBorder} />
  );
  const defaultTrailing = isChoice
    ? choiceMark
    : onPress && <ChevronRight size={20} color={colors.muted} />;
  const content = (
    <>
      {leading}
      <Column grow gap={1}>
        <Text weight="semibold" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {props.footer ? <Row>{props.footer}</Row> : null}
      </Column>
      {trailing ?? defaultTrailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? "radio" : "button"}
      aria-checked={isSelected}
      label={props.label ?? [title, subtitle].filter(Boolean).join(", ")}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 56, paddingVertical: 12 },
  disabled: { opacity: 0.55 },
});
