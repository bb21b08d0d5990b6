import Info from "lucide-react-native/icons/info";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Column, Row } from "@/components/Stack";
import { formatDuration, formatTime } from "@/utils/dates";

import type { CallGroup } from "./recents";

const DIRECTION_TILES = {
  in: { icon: PhoneIncoming, tone: "green" },
  out: { icon: PhoneOutgoing, tone: "blue" },
  missed: { icon: PhoneMissed, tone: "red" },
} as const;

interface RecentRowProps {
  group: CallGroup;
  name: string;
  onCall: () => void;
  onOpenDetails: () => void;
}

export function RecentRow({ group, name, onCall, onOpenDetails }: RecentRowProps): ReactElement {
  const { t } = useTranslation();
  const title = group.count > 1 ? `${name} (${group.count})` : name;
  const subtitle = [
    formatTime(group.startedAt),
    t(`calls.types.${group.type}`),
    group.durationSec && t("calls.duration", { time: formatDuration(group.durationSec) }),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Row style={styles.row}>
      <Column grow>
        <ListRow
          leading={<IconTile {...DIRECTION_TILES[group.direction]} />}
          title={title}
          titleColor={group.direction === "missed" ? "red" : undefined}
          subtitle={subtitle}
          label={`${title}, ${t(`calls.directions.${group.direction}`)}, ${subtitle}`}
          trailing={false}
          onPress={onCall}
        />
      </Column>
      <IconButton
        icon={Info}
        color="muted"
        label={t("calls.details", { name })}
        onPress={onOpenDetails}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -10 } });
