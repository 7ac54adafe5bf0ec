import { IconButton } from "@amical/ui";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "../../components/form/FormTextField";

type CredentialFieldProps<Values extends FieldValues, ValidValues> = Omit<
  FormTextFieldProps<Values, ValidValues>,
  "label"
>;

export function EmailField<Values extends FieldValues, ValidValues>(
  props: CredentialFieldProps<Values, ValidValues>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("auth.email")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, ValidValues>(
  props: CredentialFieldProps<Values, ValidValues>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t("auth.password")}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailingButton={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? "auth.hidePassword" : "auth.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
