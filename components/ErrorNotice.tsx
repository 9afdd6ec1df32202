import type { ReactElement } from "react";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import type { ActionError } from "@/domain/ActionError";

import { Notice } from "./Notice";

interface ErrorNoticeProps {
  error: ActionError | null;
}

/** Explains a failed action. Renders nothing for `quotaExceeded`, which `LimitSheet` explains. */
export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  if (error === null || error.reason === "quotaExceeded") {
    return null;
  }
  return <Notice tone="danger" icon="alert-circle-outline" message={ERROR_MESSAGES[error.reason]} />;
}
