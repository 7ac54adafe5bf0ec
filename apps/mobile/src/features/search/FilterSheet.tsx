import { enumValues } from "@amical/api-client";
import {
  Button,
  ChipGroup,
  Field,
  type Option,
  SegmentedControl,
  SelectField,
  Sheet,
  type SheetController,
  TextButton,
  XStack,
} from "@amical/ui";
import BellPlus from "lucide-react-native/icons/bell-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";
import { useRegionOptions } from "../places/regions";
import { useCategoryOptions, useLevelOptions, useSportOptions } from "../teams/enumOptions";
import type { FilterControlProps } from "./searchFilters";

type FilterSheetProps = FilterControlProps & { sheet: SheetController; onSaveAlert: () => void };

/** Each choice applies at once, so dismissing the sheet loses none. */
export function FilterSheet({
  sheet,
  filters,
  onChange,
  onSaveAlert,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      sheet={sheet}
      title={t("search.filters.title")}
      action={
        <TextButton
          label={t("search.filters.clear")}
          onPress={() => onChange({ target: filters.target })}
        />
      }
      footer={
        <>
          <OfflineNotice />
          <XStack gap="$2">
            <OnlineButton
              label={t("search.filters.alert")}
              accessibilityLabel={t("search.alerts.save")}
              variant="secondary"
              icon={BellPlus}
              onPress={() => sheet.close(onSaveAlert)}
            />
            <Button
              label={t(`search.filters.show.${filters.target}`)}
              flexGrow={1}
              onPress={sheet.close}
            />
          </XStack>
        </>
      }
    >
      <FilterFields filters={filters} onChange={onChange} />
    </Sheet>
  );
}

function FilterFields({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const sportOptions = useSportOptions();
  const categoryOptions = useCategoryOptions();
  const levelOptions = useLevelOptions();
  const regionOptions = useRegionOptions();
  return (
    <>
      <SegmentedControl
        label={t("search.filters.target")}
        options={enumValues.SearchTarget.map((value) => ({
          value,
          label: t(`search.target.${value}`),
        }))}
        value={filters.target}
        onChange={(target) => onChange({ ...filters, target })}
      />
      <FilterChips
        label={t("search.filters.sport")}
        options={sportOptions}
        value={filters.sport}
        onChange={(sport) => onChange({ ...filters, sport })}
      />
      <FilterChips
        label={t("search.filters.category")}
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterChips
        label={t("search.filters.level")}
        options={levelOptions}
        value={filters.level}
        onChange={(level) => onChange({ ...filters, level })}
      />
      {/* iOS presents a second modal only when it is a child of the first, as this field's is. */}
      <SelectField
        label={t("common.region")}
        options={[{ value: undefined, label: t("search.filters.allRegions") }, ...regionOptions]}
        value={filters.region}
        onChange={(region) => onChange({ ...filters, region })}
      />
    </>
  );
}

type FilterChipsProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** Receives `undefined` when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => void;
};

function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={options}
        value={value}
        onChange={(pressedValue) => onChange(pressedValue === value ? undefined : pressedValue)}
      />
    </Field>
  );
}
