import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { XStack, YStack } from "tamagui";

import { Icon } from "../components/Icon";
import { useColors } from "../theme/useColors";
import { Crest, type CrestTeam } from "./Crest";

const WIDTH = 216;
const HEIGHT = 146;

export type PitchIllustrationProps = {
  /** Drawn in the centre circle. */
  icon?: LucideIcon;
  /** Drawn facing an unknown opponent, when there is no `icon`. */
  team?: CrestTeam;
};

export function PitchIllustration({ icon, team }: PitchIllustrationProps): ReactNode {
  const colors = useColors();
  return (
    <XStack
      aria-hidden
      width={WIDTH}
      height={HEIGHT}
      alignItems="center"
      justifyContent="center"
      gap={48}
      borderRadius={20}
      backgroundColor="$primarySoft"
    >
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.primary} strokeOpacity={0.5} strokeWidth={2}>
          <Rect x={14} y={14} width={188} height={118} rx={4} />
          <Path d="M108 14v118M14 46h28v54H14M202 46h-28v54h28" />
          <Circle cx={108} cy={73} r={icon ? 31 : 20} />
        </G>
      </Svg>
      {icon ? (
        <YStack padding="$4" borderRadius="$round" backgroundColor="$surface">
          <Icon icon={icon} size={28} color="primary" />
        </YStack>
      ) : (
        <>
          <Crest team={team ?? null} size={42} />
          <Crest team={null} size={46} />
        </>
      )}
    </XStack>
  );
}
