import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CompanionBubble } from "@/components/CompanionBubble";
import { Sheet } from "@/components/Sheet";
import { TIER_LABELS } from "@/constants/planLabels";
import type { PaidTier } from "@/domain/models/plan";

import { PlanBenefits } from "./PlanBenefits";

interface PurchaseSuccessSheetProps {
  tier: PaidTier;
  onClose: () => void;
}

export function PurchaseSuccessSheet({ tier, onClose }: PurchaseSuccessSheetProps): ReactElement {
  return (
    <Sheet isOpen onClose={onClose} title={`Welcome to ${TIER_LABELS[tier]}`} message="All of this is yours from now.">
      <Card variant="highlighted">
        <PlanBenefits tier={tier} />
      </Card>
      <CompanionBubble text="Lovely. I’ll lay a few more places." />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
