import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES, LANGUAGES } from "@/constants/market";
import { changeLanguage, getLanguage } from "@/context/preferences";

import { ChoiceSheet } from "./ChoiceSheet";
import type { SheetControls } from "./Sheet";

export function LanguageSheet(props: SheetControls): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceSheet
      {...props}
      title={t("common.language")}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={getLanguage()}
      onChange={(language) => void changeLanguage(language)}
    />
  );
}
