import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { isFormerMember } from "@/domain/formerMembers";

import { ChatLink } from "./ChatLink";
import type { DateView } from "./DateView";

/** For a date at which both members have checked in. */
export function FollowUpLinks(view: DateView): ReactElement {
  const navigation = useNavigation();
  const params = { dateId: view.plannedDate.id };

  if (view.phase === "checkedIn") {
    return (
      <ListGroup>
        <ListRow
          icon="sparkles-outline"
          title="Draft openers"
          subtitle="In case the talk runs dry"
          onPress={() => navigation.navigate("Openers", params)}
        />
        <ListRow
          icon="heart-outline"
          title="Give feedback"
          subtitle="Once you’ve said goodbye"
          onPress={() => navigation.navigate("Feedback", params)}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ChatLink {...view} />
      {!isFormerMember(view.plannedDate, view.otherUserId) && (
        <ListRow
          icon="eye-outline"
          title="Their photo"
          subtitle="See it unsoftened"
          onPress={() => navigation.navigate("PhotoReveal", params)}
        />
      )}
      <ListRow
        icon="receipt-outline"
        title="Your orders"
        subtitle="Receipts from your table"
        onPress={() => navigation.navigate("TableMenu", params)}
      />
    </ListGroup>
  );
}
