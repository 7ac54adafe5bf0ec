import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useColors } from "../theme/useColors";
import { Row } from "./Row";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.white}
          trackColor={{ true: colors.primary, false: colors.colorSecondary }}
        />
      }
    />
  );
}
