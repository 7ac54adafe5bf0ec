import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Row } from "./Row";
import { Sheet } from "./Sheet";
import type { SheetController } from "./useSheet";

export type MenuItem = {
  label: string;
  icon: LucideIcon;
  /** Called once the sheet has closed. */
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the item and is shown below its label. */
  disabledReason?: string;
};

type MenuSheetProps = { sheet: SheetController; title: string; items: MenuItem[] };

export function MenuSheet({ sheet, title, items }: MenuSheetProps): ReactNode {
  return (
    <Sheet sheet={sheet} title={title}>
      <YStack>
        {items.map((item) => (
          <Row
            key={item.label}
            title={item.label}
            subtitle={item.disabledReason}
            icon={item.icon}
            tone={item.isDestructive ? "danger" : "neutral"}
            trailing={null}
            isDisabled={item.disabledReason !== undefined}
            onPress={() => sheet.close(item.onPress)}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
