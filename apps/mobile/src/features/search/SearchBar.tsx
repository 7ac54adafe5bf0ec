import { Chip, ChipRow, IconButton, TextField, XStack, YStack } from "@amical/ui";
import Search from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DEFAULT_FILTERS, type FilterControlProps, listActiveFilters } from "./searchFilters";

type SearchBarProps = {
  text: string;
  onChangeText: (text: string) => void;
  onOpenFilters: () => void;
};

export function SearchBar({ text, onChangeText, onOpenFilters }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap="$2">
      <YStack flex={1}>
        <TextField
          label={t("search.placeholder")}
          isLabelHidden
          placeholder={t("search.placeholder")}
          icon={Search}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={onChangeText}
          trailingButton={
            text !== "" && (
              <IconButton icon={X} label={t("search.clearText")} onPress={() => onChangeText("")} />
            )
          }
        />
      </YStack>
      <IconButton
        icon={SlidersHorizontal}
        label={t("search.filters.title")}
        variant="solid"
        onPress={onOpenFilters}
      />
    </XStack>
  );
}

export function ActiveFilterChips({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const activeFilters = listActiveFilters(filters);
  if (activeFilters.length === 0) return null;
  return (
    <ChipRow marginTop="$1">
      {activeFilters.map(({ name, label }) => (
        <Chip
          key={name}
          label={label}
          accessibilityLabel={t("search.filters.remove", { label })}
          trailingIcon={X}
          onPress={() => onChange({ ...filters, [name]: DEFAULT_FILTERS[name] })}
        />
      ))}
    </ChipRow>
  );
}
