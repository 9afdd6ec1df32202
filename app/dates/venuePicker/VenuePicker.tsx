import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { ErrorNotice } from "@/components/ErrorNotice";
import { FooterAction } from "@/components/FooterAction";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { VenueAvailability } from "@/domain/actions/bookingActions";
import { formatTime, formatTimeWindow } from "@/domain/formatTime";
import type { DateRequest, TimeWindow } from "@/domain/models/dateRequest";
import type { ReleaseReason } from "@/domain/models/plannedDate";
import { getQueryData } from "@/hooks/getQueryData";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import { OtherMemberHeader } from "../OtherMemberHeader";
import { RELEASE_MESSAGE, RELEASE_TITLES } from "../releaseMessages";
import { CancelRequestButton } from "./CancelRequestButton";
import { LocationRow } from "./LocationRow";
import { NoTablesState } from "./NoTablesState";
import { useDevicePosition } from "./useDevicePosition";
import type { SlotHold } from "./useSlotHold";
import { useVenuePages } from "./useVenuePages";
import { VenueFilter, type VenueScope } from "./VenueFilter";
import { type TableSelection, VenueResults } from "./VenueResults";

function findSlot(venues: VenueAvailability[], slotId: string | null): { slotId: string; time: string } | null {
  for (const { venue, slots } of venues) {
    const slot = slots.find((candidate) => candidate.slotId === slotId);
    if (slot !== undefined) {
      return { slotId: slot.slotId, time: formatTime(slot.startAt, venue.timeZone) };
    }
  }
  return null;
}

interface VenuePickerProps {
  request: DateRequest;
  window: TimeWindow;
  releaseReason: ReleaseReason | null;
  hold: SlotHold;
}

export function VenuePicker({ request, window, releaseReason, hold }: VenuePickerProps): ReactElement {
  const { id: requestId, venueType } = request;
  const profile = getQueryData(useOwnProfile());
  const devicePosition = useDevicePosition();
  const [scope, setScope] = useState<VenueScope>("requestedType");
  const [selection, setSelection] = useState<TableSelection>({ venueId: null, slotId: null });

  const requestedPages = useVenuePages({ requestId, venueType });
  const isRequestedTypeEmpty = getQueryData(requestedPages)?.length === 0;
  const showsAllTypes = scope === "allTypes" || isRequestedTypeEmpty;
  const allPages = useVenuePages(showsAllTypes ? { requestId, venueType: null } : null);
  const pages = showsAllTypes ? allPages : requestedPages;
  // The requested type stays on screen while the other types load.
  const venues = getQueryData(pages) ?? getQueryData(requestedPages) ?? [];
  const selectedSlot = findSlot(venues, selection.slotId);

  const header = <OtherMemberHeader title="Pick a table" participants={request} />;
  const releaseNotice = releaseReason && (
    <Notice tone="primary" title={RELEASE_TITLES[releaseReason]} message={RELEASE_MESSAGE} />
  );

  function refreshVenues(): void {
    requestedPages.retryQuery();
    allPages.retryQuery();
  }

  function selectTable(nextSelection: TableSelection): void {
    hold.clearError();
    setSelection(nextSelection);
  }

  function holdTable(): void {
    if (selectedSlot !== null) {
      hold.holdSlot(selectedSlot.slotId, refreshVenues);
    }
  }

  if (venues.length === 0) {
    return (
      <Screen header={header} onRefresh={refreshVenues}>
        {releaseNotice}
        <QueryView query={pages}>
          {() => <NoTablesState request={request} window={window} onRefresh={refreshVenues} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <FooterAction
          label={selectedSlot === null ? "Choose a time" : `Hold the table for ${selectedSlot.time}`}
          offlineHint="You need a connection to hold a table."
          isDisabled={selectedSlot === null}
          isPending={hold.isPending}
          error={hold.error}
          onPress={holdTable}
        />
      }
    >
      <VenueResults
        venues={venues}
        origin={devicePosition.position ?? profile ?? request.searchCenter}
        selection={selection}
        onSelect={selectTable}
        onRefresh={refreshVenues}
        header={
          <Column gap="md">
            {releaseNotice}
            <AppText variant="subheading" role="heading">
              {formatTimeWindow(window, request.timeZone)}
            </AppText>
            <VenueFilter
              requestedType={venueType}
              isRequestedTypeEmpty={isRequestedTypeEmpty}
              scope={scope}
              onChange={setScope}
            />
            <LocationRow devicePosition={devicePosition} />
          </Column>
        }
        footer={
          <Column gap="sm">
            <ErrorNotice error={pages.pageError} />
            {pages.hasNextPage && (
              <Button
                label="More places"
                variant="secondary"
                isPending={pages.isLoadingPage}
                onPress={pages.loadNextPage}
              />
            )}
            <CancelRequestButton request={request} variant="text" />
          </Column>
        }
      />
    </Screen>
  );
}
