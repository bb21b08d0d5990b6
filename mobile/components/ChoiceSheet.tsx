import type { ReactElement } from "react";

import { DividedList } from "./Card";
import { ListRow } from "./ListRow";
import { Sheet, type SheetControls } from "./Sheet";

interface ChoiceSheetProps<Value> extends SheetControls {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>): ReactElement {
  const { options, value, onChange, ...sheetProps } = props;
  function selectOption(selectedValue: Value): void {
    onChange(selectedValue);
    props.onClose();
  }
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
