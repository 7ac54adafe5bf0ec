import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";

import { fontFamilies } from "../theme/config";
import { type KitColorName, kitColors } from "../theme/kitColors";
import { useColors } from "../theme/useColors";
import { getClubInitials } from "./initials";

const SHIELD_PATH = "M20 1 38 6v16c0 10.5-7.2 18.2-18 23C9.2 40.2 2 32.5 2 22V6z";
const RIGHT_HALF_PATH = "M20 1 38 6v16c0 10.5-7.2 18.2-18 23z";
const INNER_OUTLINE_PATH = "M20 3.6 35.5 7.9V22c0 9-6 15.8-15.5 20.3C10.5 37.8 4.5 31 4.5 22V7.9z";

export type CrestTeam = { club: string; kitColor: KitColorName };

type CrestProps = {
  /** `null` draws the dashed shield of an unknown or deleted team. */
  team: CrestTeam | null;
  /** The height in pixels. */
  size?: number;
};

export function Crest({ team, size = 44 }: CrestProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={(size * 40) / 46} height={size} viewBox="0 0 40 46">
        {team ? (
          <>
            <Path
              d={SHIELD_PATH}
              fill={kitColors[team.kitColor].fill}
              stroke="#000000"
              strokeOpacity={0.14}
            />
            <Path d={RIGHT_HALF_PATH} fill="#000000" fillOpacity={0.13} />
            <Path d={INNER_OUTLINE_PATH} fill="none" stroke={colors.white} strokeOpacity={0.55} />
          </>
        ) : (
          <Path
            d={INNER_OUTLINE_PATH}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={1.8}
            strokeDasharray="3.5 3"
          />
        )}
        <Text
          x={20}
          y={team ? 26 : 28}
          textAnchor="middle"
          fontFamily={fontFamilies.extrabold}
          fontSize={team ? 10.5 : 17}
          fill={team ? kitColors[team.kitColor].text : colors.primary}
        >
          {team ? getClubInitials(team.club) : "?"}
        </Text>
      </Svg>
    </View>
  );
}
