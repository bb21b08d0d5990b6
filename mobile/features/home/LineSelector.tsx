import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Line } from "@/api/generated/endpoints.schemas";
import { Avatar } from "@/components/Avatar";
import { Skeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SIZES } from "@/constants/theme";
import { describeLine, getLineName } from "@/features/lines/lineNames";
import { LineSwitcherSheet } from "@/features/lines/LineSwitcherSheet";
import { useColors } from "@/hooks/useColors";
import { useSheet } from "@/hooks/useSheet";
import { preventLineBreaks } from "@/utils/lineBreaks";
import { formatMsisdn } from "@/utils/phoneNumbers";

/** Opens the switcher also without `line`, so that a line that fails to load can be left. */
export function LineSelector({ line }: { line: Line | undefined }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const sheet = useSheet();
  const chevron = <ChevronDown size={18} color={colors.headerText} style={styles.chevron} />;
  return (
    <>
      <Touchable
        label={line ? `${t("home.switchLine")}, ${describeLine(line)}` : t("home.switchLine")}
        onPress={sheet.open}
        style={styles.selector}
      >
        {line ? (
          <>
            <Avatar name={getLineName(line)} isPrimary={line.isPrimary} />
            <Column grow>
              <Row gap={4}>
                <Text
                  weight="semibold"
                  color="headerText"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                  style={styles.name}
                >
                  {getLineName(line)}
                </Text>
                {chevron}
              </Row>
              <Text
                variant="caption"
                color="headerMuted"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {formatMsisdn(line.msisdn)} · {preventLineBreaks(line.tariffName)}
              </Text>
            </Column>
          </>
        ) : (
          <>
            <Skeleton width={42} height={42} radius={21} isOnHeader />
            <Skeleton width="45%" height={30} isOnHeader />
            {chevron}
          </>
        )}
      </Touchable>
      <LineSwitcherSheet {...sheet.controls} />
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: SIZES.touchTarget,
  },
  name: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
