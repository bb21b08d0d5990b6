import Globe from "lucide-react-native/icons/globe";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceSheet } from "@/components/ChoiceSheet";
import { IconTile } from "@/components/IconTile";
import { LanguageSheet } from "@/components/LanguageSheet";
import { ListRow } from "@/components/ListRow";
import { LANGUAGE_NAMES } from "@/constants/market";
import { APPEARANCES, getLanguage, storedAppearance } from "@/context/preferences";
import { useSheet } from "@/hooks/useSheet";
import { useStoredValue } from "@/hooks/useStoredValue";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        leading={<IconTile icon={Globe} tone="blue" />}
        title={t("common.language")}
        subtitle={LANGUAGE_NAMES[getLanguage()]}
        onPress={sheet.open}
      />
      <LanguageSheet {...sheet.controls} />
    </>
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const appearance = useStoredValue(storedAppearance);
  return (
    <>
      <ListRow
        leading={<IconTile icon={SunMoon} tone="violet" />}
        title={t("more.appearance")}
        subtitle={t(`more.appearances.${appearance}`)}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.controls}
        title={t("more.appearance")}
        options={APPEARANCES.map((value) => ({ value, label: t(`more.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => void storedAppearance.set(value)}
      />
    </>
  );
}
