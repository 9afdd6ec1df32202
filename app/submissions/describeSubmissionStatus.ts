import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/tones";
import type { Submission } from "@/domain/models/review";

interface StatusDescription {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function describeSubmissionStatus({ reviewStatus, approvedContent }: Submission): StatusDescription {
  const isEdit = approvedContent !== null;

  switch (reviewStatus) {
    case "pending":
      return { label: isEdit ? "Edit in review" : "In review", tone: "primary", icon: "hourglass-outline" };
    case "rejected":
      return { label: isEdit ? "Edit not approved" : "Needs changes", tone: "danger", icon: "alert-circle-outline" };
    case "approved":
      return { label: "Approved", tone: "success", icon: "checkmark-circle-outline" };
    case "withdrawn":
      return { label: "Withdrawn", tone: "neutral", icon: "remove-circle-outline" };
  }
}
