import { XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../components/form/FormTextField";

/** The `firstName` and `lastName` fields of the enclosing `FormProvider`. */
export function NameFields({ onNext }: { onNext?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ firstName: string; lastName: string }>();
  return (
    <XStack gap="$3">
      <YStack flex={1}>
        <FormTextField
          control={control}
          name="firstName"
          label={t("auth.firstName")}
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("lastName")}
        />
      </YStack>
      <YStack flex={1}>
        <FormTextField
          control={control}
          name="lastName"
          label={t("auth.lastName")}
          autoComplete="family-name"
          autoCapitalize="words"
          returnKeyType={onNext ? "next" : "done"}
          onSubmitEditing={onNext}
        />
      </YStack>
    </XStack>
  );
}
