import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Icon } from "./Icon";
import type { Option } from "./option";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";
import type { SheetController } from "./useSheet";

type OptionSheetProps<Value> = {
  sheet: SheetController;
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Called once the sheet has closed. */
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value>({
  sheet,
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet sheet={sheet} title={title}>
      <YStack role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => sheet.close(() => onSelect(option.value))}
          >
            <Row
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              trailing={option.value === value && <Icon icon={Check} color="primary" />}
            />
          </Touchable>
        ))}
      </YStack>
    </Sheet>
  );
}
