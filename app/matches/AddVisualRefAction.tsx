import { type ReactElement, useState } from "react";

import { FooterAction } from "@/components/FooterAction";
import { LimitSheet } from "@/components/LimitSheet";
import { TIER_LABELS } from "@/constants/planLabels";
import { useShowToast } from "@/contexts/ToastContext";
import type { Quota } from "@/domain/quota";
import { useAction } from "@/hooks/useAction";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";

interface AddVisualRefActionProps {
  quota: Quota;
}

function formatQuotaHint({ tier, limit, usedCount }: Quota): string {
  const usage = limit === null ? "Unlimited photos" : `${Math.min(usedCount, limit)} of ${limit} used`;
  return `${usage} on ${TIER_LABELS[tier]}`;
}

export function AddVisualRefAction({ quota }: AddVisualRefActionProps): ReactElement {
  const { runAction, isPending, error } = useAction("uploadVisualRef");
  const { pickPhoto, isPicking } = usePhotoPicker();
  const showToast = useShowToast();
  const [exceededQuota, setExceededQuota] = useState<Quota | null>(null);

  function uploadPhoto(photoBase64: string): void {
    runAction(
      { photoBase64 },
      { onSuccess: () => showToast("Photo saved."), onError: ({ details }) => setExceededQuota(details.quota ?? null) },
    );
  }

  return (
    <>
      <FooterAction
        label="Add a photo"
        icon="add"
        hint={formatQuotaHint(quota)}
        isPending={isPicking || isPending}
        error={error}
        onPress={() => (quota.remainingCount === 0 ? setExceededQuota(quota) : pickPhoto(uploadPhoto))}
      />
      <LimitSheet quota={exceededQuota} onClose={() => setExceededQuota(null)} />
    </>
  );
}
