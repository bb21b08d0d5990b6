import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Stack";
import { Text } from "./Text";
import { type Action, TextLink } from "./TextLink";

interface SectionHeaderProps {
  title: string;
  action?: Action & { isDisabled?: boolean };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row gap={12} style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 4 }, title: { flex: 1 } });
