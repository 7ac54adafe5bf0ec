import type { MatchSummary } from "@amical/api-client";
import { Banner, Button, Sheet, type SheetController, YStack } from "@amical/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAdapters } from "../../../adapters/context";
import { useAction } from "../../../components/useAction";
import { ResultImage } from "./ResultImage";

type ShareResultSheetProps = { sheet: SheetController; match: MatchSummary };

export function ShareResultSheet({ sheet, match }: ShareResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const imageRef = useRef<View>(null);
  const sharing = useAction(() => share.shareViewAsImage(imageRef));
  return (
    <Sheet
      sheet={sheet}
      title={t("matches.shareResult.title")}
      subtitle={t("matches.shareResult.privacy")}
      footer={
        <>
          {sharing.error !== undefined && (
            <Banner tone="danger" icon={CircleAlert} message={t("matches.shareFailed")} />
          )}
          <Button
            label={t("matches.shareResult.submit")}
            isLoading={sharing.isRunning}
            onPress={sharing.run}
          />
        </>
      }
    >
      {/* Only the preview is rounded: messaging apps fill transparent corners with black. */}
      <YStack overflow="hidden" borderRadius="$card">
        {/* A collapsed view has no native counterpart to capture. */}
        <View ref={imageRef} collapsable={false}>
          <ResultImage match={match} />
        </View>
      </YStack>
    </Sheet>
  );
}
