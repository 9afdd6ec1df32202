import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useSession } from "@/contexts/SessionContext";

import { useSubmission } from "../submissions/useSubmission";
import { CoachProfileForm } from "./CoachProfileForm";

export function EditCoachProfileScreen(): ReactElement {
  const submissionQuery = useSubmission<"coach">(useSession().userId);

  return (
    <QueryScreen title="Edit profile" query={submissionQuery}>
      {(submission) => <CoachProfileForm submission={submission} />}
    </QueryScreen>
  );
}
