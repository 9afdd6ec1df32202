import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { canCancelDate } from "@/domain/dateRules";
import type { Quota } from "@/domain/quota";
import { useQuota } from "@/hooks/useQuota";

import { CancelDateRow } from "./CancelDateRow";
import type { DateView } from "./DateView";

function formatOpenerQuota(quota: Quota | null): string {
  return quota?.limit == null || quota.remainingCount === null
    ? "Three ways to start talking"
    : `${quota.remainingCount} of ${quota.limit} left today`;
}

export function PreparationLinks(view: DateView): ReactElement {
  const { plannedDate, userId, nowMs } = view;
  const navigation = useNavigation();
  const openerQuota = useQuota("openers");
  const params = { dateId: plannedDate.id };

  return (
    <ListGroup>
      <ListRow
        icon="sparkles-outline"
        title="Draft openers"
        subtitle={formatOpenerQuota(openerQuota)}
        onPress={() => navigation.navigate("Openers", params)}
      />
      <ListRow
        icon="leaf-outline"
        title="Calm my nerves"
        subtitle="Talk to your companion"
        onPress={() => navigation.navigate("DateCompanion", params)}
      />
      {canCancelDate(plannedDate, userId, nowMs) && <CancelDateRow {...view} />}
    </ListGroup>
  );
}
