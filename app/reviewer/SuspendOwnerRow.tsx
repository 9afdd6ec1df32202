import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import type { Submission } from "@/domain/models/review";
import { getQueryData } from "@/hooks/getQueryData";

import { useSubmission } from "../submissions/useSubmission";

interface SuspendOwnerRowProps {
  submission: Submission;
}

export function SuspendOwnerRow({ submission: { id, kind, ownerId } }: SuspendOwnerRowProps): ReactElement | null {
  const navigation = useNavigation();
  const listing = getQueryData(useSubmission<"venue" | "coach">(kind === "article" ? ownerId : id));

  if (listing === null) {
    return null;
  }
  const displayName = listing.content.name;

  return (
    <ListGroup>
      <ListRow
        icon="person-remove-outline"
        title={`Suspend ${displayName}`}
        subtitle="For abuse or fraud"
        isDestructive
        onPress={() => navigation.navigate("SuspendUser", { userId: ownerId, displayName, reportId: null })}
      />
    </ListGroup>
  );
}
