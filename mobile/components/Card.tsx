import { Children, Fragment, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_GAP, RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

interface CardProps extends ViewProps {
  /** For a card on a sheet, whose background is the card colour. */
  isInset?: boolean;
}

export function Card({ isInset, style, ...rest }: CardProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isInset ? colors.background : colors.card;
  return <View style={[styles.card, { backgroundColor }, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

/** Its children, with a divider between each two. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === "object" && "key" in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of ListRows. A list that can grow long uses GroupedList. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SCREEN_MARGIN, gap: CARD_GAP, borderRadius: RADII.card },
  listCard: { paddingVertical: 2 },
});
