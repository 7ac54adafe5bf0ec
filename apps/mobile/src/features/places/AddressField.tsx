import { type Place, useSearchPlacesQuery } from "@amical/api-client";
import { Row, RowGroup, SkeletonRows, Text, TextField, YStack } from "@amical/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ErrorBanner } from "../../components/ErrorBanner";
import type { FormFieldProps } from "../../components/form/fieldProps";
import { formatDistance, joinDetails } from "../../lib/text";
import { useDebouncedValue } from "../../lib/useDebouncedValue";
import type { AddressValue } from "./address";

/** The `caretMargin` of a `ScreenScroll` that keeps two suggestions above the keyboard. */
export const ADDRESS_CARET_MARGIN = 150;

type AddressFieldProps<Values extends FieldValues, ValidValues> = FormFieldProps<
  Values,
  ValidValues,
  FieldPathByValue<Values, AddressValue>
> & {
  label: string;
  hint?: string;
  onSelectPlace?: (place: Place) => void;
};

/** The coach's own text for a ground or a venue, completed by a commune from the server's table. */
export function AddressField<Values extends FieldValues, ValidValues>({
  control,
  name,
  label,
  hint,
  onSelectPlace,
}: AddressFieldProps<Values, ValidValues>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const address: AddressValue = value;
  const searchText = address.coordinates ? "" : address.text.trim();

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    onChange({ text: place.address, coordinates: { lat: place.lat, lng: place.lng } });
    onSelectPlace?.(place);
  }

  return (
    <YStack gap="$1.5">
      <TextField
        ref={ref}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        icon={MapPin}
        placeholder={t("places.placeholder")}
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="search"
        value={address.text}
        onChangeText={(text) => onChange({ text, coordinates: null })}
      />
      {searchText !== "" && <PlaceSuggestions searchText={searchText} onSelect={selectPlace} />}
    </YStack>
  );
}

type PlaceSuggestionsProps = { searchText: string; onSelect: (place: Place) => void };

function PlaceSuggestions({ searchText, onSelect }: PlaceSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const debouncedText = useDebouncedValue(searchText);
  const { data, currentData, error, refetch } = useSearchPlacesQuery({ query: debouncedText });
  // A suggestion for an earlier text would overwrite what the coach has typed since.
  const isOutdated = debouncedText !== searchText || !currentData;

  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (!data) return <SkeletonRows count={1} />;
  if (data.items.length === 0) return <Text variant="caption">{t("places.noResult")}</Text>;
  return (
    <RowGroup>
      {data.items.map((place) => (
        <Row
          key={place.code}
          title={place.name}
          subtitle={joinDetails(place.postcode, place.departmentName)}
          trailing={<Text variant="caption">{formatDistance(place.distanceKm)}</Text>}
          isDisabled={isOutdated}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}
