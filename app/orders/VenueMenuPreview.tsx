import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";

import { PaperHeader } from "./PaperHeader";
import { PaperMenuSections } from "./PaperMenuSections";
import { PaperSkeleton } from "./PaperSkeleton";
import { useMenu } from "./useMenu";

interface VenueMenuPreviewProps {
  venueId: string;
}

/** A venue's read-only paper menu, with its own heading. Renders nothing if the menu is empty. */
export function VenueMenuPreview({ venueId }: VenueMenuPreviewProps): ReactElement {
  return (
    <QueryView query={useMenu(venueId)} skeleton={<PaperSkeleton />}>
      {(menu) =>
        menu.menuItems.length > 0 && (
          <Card variant="inverse">
            <PaperHeader title="Menu" caption="Order once you’ve both checked in" />
            <PaperMenuSections menu={menu} />
          </Card>
        )
      }
    </QueryView>
  );
}
