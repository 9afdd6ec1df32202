import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ListRow";
import { colors } from "@/constants/colors";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useAsyncTask } from "@/hooks/useAsyncTask";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";
import { fetchUserDataJson } from "@/services/fetchUserDataJson";

export function DownloadDataRow(): ReactElement {
  const { backend, fileSharer } = useAdapters();
  const { runTask, isPending } = useAsyncTask();
  const showErrorToast = useShowErrorToast();

  async function shareUserData(): Promise<void> {
    await fileSharer.shareJsonFile("candlelit-data.json", await fetchUserDataJson(backend));
  }

  return (
    <ListRow
      icon="download-outline"
      title="Download my data"
      subtitle={isPending ? "Gathering your data…" : "One file with what’s yours"}
      trailing={isPending ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined}
      onPress={() => runTask(shareUserData, { onError: showErrorToast })}
    />
  );
}
