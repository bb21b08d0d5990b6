import type { ReactElement } from "react";

import { CATEGORY_STYLES } from "@/constants/categories";

import { IconTile } from "./IconTile";

interface CategoryTileProps {
  category: keyof typeof CATEGORY_STYLES;
  size?: number;
}

export function CategoryTile({ category, size }: CategoryTileProps): ReactElement {
  const { icon, tone } = CATEGORY_STYLES[category];
  return <IconTile icon={icon} tone={tone} size={size} />;
}
