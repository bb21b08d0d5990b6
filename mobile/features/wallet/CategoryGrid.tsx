import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProviderCategory } from "@/api/generated/endpoints.schemas";
import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Card } from "@/components/Card";
import { CATEGORY_STYLES } from "@/constants/categories";
import { useIsOnline } from "@/hooks/useIsOnline";

const CATEGORY_ROWS: ProviderCategory[][] = [
  ["mobile", "internet", "phone"],
  ["utilities", "fines", "other"],
];

export function CategoryGrid(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Card>
      {CATEGORY_ROWS.map((categories) => (
        <ActionRow key={categories[0]}>
          {categories.map((category) => (
            <ActionTile
              key={category}
              icon={CATEGORY_STYLES[category].icon}
              tone={CATEGORY_STYLES[category].tone}
              label={t(`common.categories.${category}`)}
              isDisabled={!isOnline}
              onPress={() =>
                router.push(
                  category === "fines"
                    ? "/fines"
                    : { pathname: "/providers", params: { category } },
                )
              }
            />
          ))}
        </ActionRow>
      ))}
    </Card>
  );
}
