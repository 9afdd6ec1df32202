import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useSession } from "@/contexts/SessionContext";

import { CoachOverview } from "../community/CoachOverview";
import { HeaderActions } from "../navigation/HeaderActions";
import { EditSubmissionButton } from "../submissions/EditSubmissionButton";
import { SubmissionStatusCard } from "../submissions/SubmissionStatusCard";
import { useSubmission } from "../submissions/useSubmission";

export function CoachProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useSubmission<"coach">(useSession().userId);
  const openEditor = (): void => navigation.navigate("EditCoachProfile");

  return (
    <Screen
      header={<TabHeader title="Profile" actions={<HeaderActions />} />}
      footer={query.status === "ready" && <EditSubmissionButton submission={query.data} onPress={openEditor} />}
      onRefresh={query.retryQuery}
    >
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {(submission) => (
          <>
            <SubmissionStatusCard submission={submission} />
            <CoachOverview details={submission.content} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
