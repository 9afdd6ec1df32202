import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { LoadingRegion } from "@/components/LoadingRegion";
import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";

import { TableCodeCard } from "./TableCodeCard";
import { useTableCode } from "./useTableCode";

const SKELETON_HEIGHT = 410;

export function CurrentTableCode(): ReactElement {
  // Staff leave this screen open for guests. On Android, deactivation rejects once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const query = useTableCode();
  const skeleton = (
    <LoadingRegion>
      <Skeleton height={SKELETON_HEIGHT} radius="card" />
    </LoadingRegion>
  );

  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ code, remainingMs }) => (
        <>
          <TableCodeCard code={code} remainingMs={remainingMs} />
          <AppText variant="caption" color="textMuted" align="center">
            Show this to each guest as they arrive.
          </AppText>
        </>
      )}
    </QueryView>
  );
}
