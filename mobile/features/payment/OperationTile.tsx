import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import type { ReactElement } from "react";

import { CategoryTile } from "@/components/CategoryTile";
import { IconTile } from "@/components/IconTile";

import type { Operation } from "./descriptions";

interface OperationTileProps {
  operation: Pick<Operation, "direction" | "category">;
  size?: number;
}

export function OperationTile({ operation, size }: OperationTileProps): ReactElement {
  if (operation.direction === "in")
    return <IconTile icon={ArrowDownLeft} tone="green" size={size} />;
  return <CategoryTile category={operation.category} size={size} />;
}
