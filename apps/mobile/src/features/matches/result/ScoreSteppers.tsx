import {
  fieldLimits,
  type MatchDetail,
  type ScoreReportInput,
  type Side,
} from "@amical/api-client";
import { Crest, IconButton, RowGroup, Text, XStack } from "@amical/ui";
import { selectionAsync } from "expo-haptics";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatSide } from "../live/sides";

type ScoreSteppersProps = {
  match: MatchDetail;
  score: ScoreReportInput;
  onChange: (score: ScoreReportInput) => void;
};

export function ScoreSteppers({
  match,
  score: { homeScore, awayScore },
  onChange,
}: ScoreSteppersProps): ReactNode {
  return (
    <RowGroup>
      <Stepper
        match={match}
        side="home"
        value={homeScore}
        onChange={(value) => onChange({ homeScore: value, awayScore })}
      />
      <Stepper
        match={match}
        side="away"
        value={awayScore}
        onChange={(value) => onChange({ homeScore, awayScore: value })}
      />
    </RowGroup>
  );
}

type StepperProps = {
  match: MatchDetail;
  side: Side;
  value: number;
  onChange: (value: number) => void;
};

function Stepper({ match, side, value, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { minimum, maximum } = fieldLimits.ScoreReportInput[`${side}Score`];
  const team = formatSide(match, side);

  function changeValue(increment: number): void {
    void selectionAsync();
    onChange(value + increment);
  }

  return (
    <XStack alignItems="center" paddingVertical={10}>
      <Crest team={match[`${side}Team`]} size={34} />
      <Text variant="label" flex={1} paddingHorizontal="$2" numberOfLines={3}>
        {team}
      </Text>
      <IconButton
        icon={Minus}
        label={t("result.stepper.decrement", { team })}
        variant="outlined"
        isDisabled={value <= minimum}
        onPress={() => changeValue(-1)}
      />
      <Text variant="figure" aria-live="polite" minWidth="$touchTarget" textAlign="center">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t("result.stepper.increment", { team })}
        variant="outlined"
        isDisabled={value >= maximum}
        onPress={() => changeValue(1)}
      />
    </XStack>
  );
}
