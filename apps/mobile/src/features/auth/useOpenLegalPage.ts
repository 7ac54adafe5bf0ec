import { Linking } from "react-native";

import { getCurrentLanguage } from "../../lib/i18n";
import { useAppSelector } from "../../store/hooks";
import { selectApiUrl } from "../../store/network";

export type LegalPage = "terms" | "privacy";

export function useOpenLegalPage(): (page: LegalPage) => void {
  const apiUrl = useAppSelector(selectApiUrl);
  return (page) => void Linking.openURL(`${apiUrl}/${page}?language=${getCurrentLanguage()}`);
}
