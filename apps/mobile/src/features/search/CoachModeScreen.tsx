import { Button, EmptyState, Screen, Section, TextButton, useSheet, YStack } from "@amical/ui";
import BellPlus from "lucide-react-native/icons/bell-plus";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import { PagedList } from "../../components/PagedList";
import { ScreenTitle } from "../../components/ScreenTitle";
import { useIsOffline } from "../../store/hooks";
import { useOwnTeams } from "../teams/useOwnTeams";
import { useSelectedTeam } from "../teams/useSelectedTeam";
import { FilterSheet } from "./FilterSheet";
import { ActiveFilterChips, SearchBar } from "./SearchBar";
import { DEFAULT_FILTERS } from "./searchFilters";
import { SearchResultCard } from "./SearchResultCard";
import { useSaveAlert } from "./useSaveAlert";
import { useSearchResults } from "./useSearchResults";

export function CoachModeScreen(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [inputText, setInputText] = useState("");
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const searchText = inputText.trim();
  const { query, isOutdated } = useSearchResults(searchText, filters);
  const orderTitle = useOrderTitle(searchText);
  const saveAlert = useSaveAlert(filters);
  const filterSheet = useSheet();

  function resetSearch(): void {
    setInputText("");
    setFilters(DEFAULT_FILTERS);
  }

  const header = (
    <YStack gap="$1">
      <ScreenTitle title={t("search.title")} trailing={<OfflineTag query={query} />} />
      <SearchBar text={inputText} onChangeText={setInputText} onOpenFilters={filterSheet.open} />
      <ActiveFilterChips filters={filters} onChange={setFilters} />
      <Section
        title={isOutdated ? t("search.searching") : orderTitle}
        action={
          <TextButton
            label={t("search.alerts.save")}
            icon={BellPlus}
            isDisabled={isOffline || saveAlert.isRunning}
            onPress={saveAlert.run}
          />
        }
      />
    </YStack>
  );
  return (
    <Screen isUnderStatusBar>
      <PagedList
        query={query}
        header={header}
        getKey={(result) => result.id}
        renderItem={(result) => <SearchResultCard result={result} />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t("search.empty.title")}
            message={t("search.empty.message")}
          >
            <Button label={t("search.empty.reset")} onPress={resetSearch} />
          </EmptyState>
        }
      />
      <FilterSheet
        sheet={filterSheet}
        filters={filters}
        onChange={setFilters}
        onSaveAlert={saveAlert.run}
      />
    </Screen>
  );
}

function useOrderTitle(searchText: string): string {
  const { t } = useTranslation();
  const hasNoTeam = useOwnTeams().currentData?.length === 0;
  const selectedTeam = useSelectedTeam();
  if (searchText) return t("search.order.similarity");
  if (selectedTeam) return t("search.order.distanceFromTeam", { team: selectedTeam.name });
  return hasNoTeam ? t("search.order.region") : t("search.order.distance");
}
