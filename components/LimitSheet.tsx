import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { formatQuotaLimit, TIER_LABELS } from "@/constants/planLabels";
import { formatDateTime } from "@/domain/formatTime";
import { getTierLimits, NEXT_TIER, type QuotaName, WEEKLY_LIMITS_DOCUMENT_ID } from "@/domain/limits";
import type { Quota } from "@/domain/quota";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import { Button } from "./Button";
import { Column } from "./Column";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

const TITLES: Record<QuotaName, string> = {
  matches: "That’s today’s introductions",
  openers: "That’s today’s openers",
  requests: "That’s this week’s requests",
  plannedDates: "Your week is full",
  visualRefs: "No room for another photo",
};

interface LimitSheetProps {
  /** The exhausted quota, from `useQuota` or from `error.details.quota`. Null closes the sheet. */
  quota: Quota | null;
  onClose: () => void;
}

/** States a limit, when it frees up and what the next tier allows. */
export function LimitSheet({ quota, onClose }: LimitSheetProps): ReactElement | null {
  const navigation = useNavigation();
  const config = getQueryData(useDocument("config", WEEKLY_LIMITS_DOCUMENT_ID));
  const profile = getQueryData(useOwnProfile());
  if (quota === null) {
    return null;
  }
  const { name, tier, limit, resetsAt } = quota;
  const nextTier = NEXT_TIER[tier];

  function openMembership(): void {
    onClose();
    navigation.navigate("Membership");
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={TITLES[name]}
      message={`${TIER_LABELS[tier]} includes ${formatQuotaLimit(name, limit)}.`}
    >
      <ListGroup>
        {resetsAt !== null && (
          <ListRow icon="time-outline" title="Frees up" subtitle={formatDateTime(resetsAt, profile?.timeZone)} />
        )}
        {name === "visualRefs" && <ListRow icon="trash-outline" title="Frees up" subtitle="When you delete one" />}
        {nextTier !== null && (
          <ListRow
            icon="sparkles-outline"
            title={`With ${TIER_LABELS[nextTier]}`}
            subtitle={`You get ${formatQuotaLimit(name, getTierLimits(nextTier, config).quotas[name])}`}
          />
        )}
      </ListGroup>
      <Column gap="sm">
        {nextTier !== null && <Button label={`See ${TIER_LABELS[nextTier]}`} onPress={openMembership} />}
        <Button label={nextTier === null ? "Got it" : "Not now"} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
