import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { Skeleton } from "@/components/Skeleton";
import type { SlotCounts } from "@/domain/actions/slotActions";
import { formatCount } from "@/domain/formatCount";
import type { Venue } from "@/domain/models/venue";
import type { SlotSchedule } from "@/domain/slotSchedule";
import { useAction } from "@/hooks/useAction";
import { useActionQuery } from "@/hooks/useActionQuery";

import { ScheduleSummary } from "./ScheduleSummary";

const SUMMARY_HEIGHT = 260;

interface SlotPreviewSheetProps {
  venue: Venue;
  schedule: SlotSchedule;
  onPublished: (counts: SlotCounts) => void;
  onClose: () => void;
}

export function SlotPreviewSheet({ venue, schedule, onPublished, onClose }: SlotPreviewSheetProps): ReactElement {
  const preview = useActionQuery("previewSlots", schedule);
  const { runAction, isPending, error } = useAction("publishSlots");
  const availability = venue.isListed ? "straight away" : "once your listing is approved";

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isPending={isPending}
      title="Ready to publish?"
      message={`Pairs can book these ${availability}. Times are local to ${venue.city}.`}
    >
      <QueryView
        query={preview}
        skeleton={
          <LoadingRegion>
            <Skeleton height={SUMMARY_HEIGHT} radius="card" />
          </LoadingRegion>
        }
      >
        {({ newSlotCount, skippedSlotCount }) => (
          <>
            <ScheduleSummary schedule={schedule} tables={venue.tables} newSlotCount={newSlotCount} />
            {skippedSlotCount > 0 && (
              <Notice
                title={`${formatCount(skippedSlotCount, "slot")} left out`}
                message="The time has passed, or the table already has a slot then."
              />
            )}
          </>
        )}
      </QueryView>
      <Column gap="sm">
        {preview.status === "ready" && preview.data.newSlotCount > 0 && (
          <FooterAction
            label={`Publish ${formatCount(preview.data.newSlotCount, "slot")}`}
            onPress={() => runAction(schedule, { onSuccess: onPublished })}
            isPending={isPending}
            error={error}
          />
        )}
        <Button label="Keep editing" variant="secondary" isDisabled={isPending} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
