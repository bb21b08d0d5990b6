import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = props.value !== "" && (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        color="muted"
        label={t("common.clear")}
        onPress={() => props.onChangeText("")}
      />
    </View>
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      maxLength={100}
      leading={<Search size={20} color={useColors().muted} />}
      trailing={clearButton}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -12 } });
