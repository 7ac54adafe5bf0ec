import { enumValues, type KitColor } from "@amical/api-client";
import { Card, kitColors, Touchable, XStack, YStack } from "@amical/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../../lib/text";
import { TeamHeading } from "../TeamHeading";
import type { TeamFieldsProps } from "./teamSchema";

/** The kit colour swatches, below a preview of the crest that follows the form's values. */
export function CrestField({ control }: TeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [club, name] = useWatch({ control, name: ["club", "name"] });
  const {
    field: { value: kitColor, onChange },
  } = useController({ control, name: "kitColor" });
  return (
    <Card gap="$2" paddingBottom="$2">
      <TeamHeading
        size="large"
        team={{ club, kitColor }}
        title={club.trim() || t("teams.form.unnamedClub")}
        subtitle={joinDetails(name.trim(), t(`teams.kitColors.${kitColor}`))}
      />
      <XStack
        role="radiogroup"
        aria-label={t("teams.fields.kitColor")}
        flexWrap="wrap"
        marginHorizontal={-6}
      >
        {enumValues.KitColor.map((color) => (
          <Swatch
            key={color}
            color={color}
            isSelected={color === kitColor}
            onPress={() => onChange(color)}
          />
        ))}
      </XStack>
    </Card>
  );
}

type SwatchProps = { color: KitColor; isSelected: boolean; onPress: () => void };

function Swatch({ color, isSelected, onPress }: SwatchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-label={t(`teams.kitColors.${color}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width: "16.6%", height: 44, alignItems: "center", justifyContent: "center" }}
    >
      <YStack
        aria-hidden
        width={34}
        height={34}
        alignItems="center"
        justifyContent="center"
        borderRadius="$round"
        borderWidth={isSelected ? 2 : 1}
        borderColor={isSelected ? "$color" : "$borderColor"}
        style={{ backgroundColor: kitColors[color].fill }}
      >
        {isSelected && <Check size={18} strokeWidth={3} color={kitColors[color].text} />}
      </YStack>
    </Touchable>
  );
}
