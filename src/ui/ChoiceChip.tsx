import { useState } from "react";
import { View } from "react-native";

import { Chip } from "./Chip";
import { ChipGrid } from "./ChipGrid";
import { Icon, type IconSource } from "./Icon";
import { ListButton } from "./ListButton";
import { Sheet } from "./Sheet";
import { SheetBody } from "./SheetBody";

export interface Choice<Value> {
  value: Value;
  title: string;
  caption?: string;
  icon?: IconSource;
}

interface ChoiceChipProps<Value> {
  /** Names the choice, in the sheet's heading and to screen readers. */
  title: string;
  icon: IconSource;
  /** The chip's text. It defaults to the selected choice's title. */
  label?: string;
  choices: readonly Choice<Value>[];
  /** A grid suits many short titles, and shows no captions or icons. */
  layout?: "list" | "grid";
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceChip<Value extends string | number>({
  title,
  icon,
  label,
  choices,
  layout = "list",
  selectedValue,
  onSelect,
}: ChoiceChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedTitle =
    choices.find(({ value }) => value === selectedValue)?.title ?? "";

  function selectValue(value: Value) {
    onSelect(value);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon={icon}
        label={label ?? selectedTitle}
        aria-label={`${title}, ${selectedTitle}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetBody>
          {layout === "grid" ? (
            <ChipGrid
              label={title}
              choices={choices}
              selectedTitle={selectedTitle}
              onSelect={selectValue}
            />
          ) : (
            <View role="radiogroup" aria-label={title}>
              {choices.map(({ value, ...choice }) => (
                <ListButton
                  key={value}
                  {...choice}
                  role="radio"
                  aria-checked={value === selectedValue}
                  trailing={
                    value === selectedValue && (
                      <Icon source="check" color="primary" />
                    )
                  }
                  onPress={() => selectValue(value)}
                />
              ))}
            </View>
          )}
        </SheetBody>
      </Sheet>
    </>
  );
}
