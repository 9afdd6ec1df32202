import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import type { ScreenProps } from "../navigation/routes";
import { DateRequestForm } from "./requestForm/DateRequestForm";

export function DateRequestScreen({ route }: ScreenProps<"DateRequest">): ReactElement {
  return (
    <QueryScreen title="Request a date" query={useOwnProfile()}>
      {({ timeZone }) => <DateRequestForm {...route.params} timeZone={timeZone} />}
    </QueryScreen>
  );
}
