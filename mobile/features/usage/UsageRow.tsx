import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import type { ReactElement } from "react";

import type { UsageRecord } from "@/api/generated/endpoints.schemas";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PACKAGE_STYLES } from "@/features/lines/packageStyles";
import { formatMoney, isPositiveAmount } from "@/utils/amounts";
import { formatTime } from "@/utils/dates";

import { describeKind, describeParty, formatVolume } from "./descriptions";

const CALL_ICONS = { in: PhoneIncoming, out: PhoneOutgoing };

export function UsageRow({ record }: { record: UsageRecord }): ReactElement {
  const tile =
    record.type === "call"
      ? { ...PACKAGE_STYLES.voice, icon: CALL_ICONS[record.direction] }
      : PACKAGE_STYLES[record.type];
  return (
    <ListRow
      leading={<IconTile {...tile} />}
      title={describeParty(record)}
      subtitle={`${describeKind(record)} · ${formatTime(record.at)}`}
      trailing={
        <Column align="flex-end" gap={1}>
          <Text weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
            {formatVolume(record)}
          </Text>
          {isPositiveAmount(record.charge) && (
            <Text variant="caption" color="red" isTabular maxFontSizeMultiplier={1.2}>
              {formatMoney(`-${record.charge}`)}
            </Text>
          )}
        </Column>
      }
    />
  );
}
