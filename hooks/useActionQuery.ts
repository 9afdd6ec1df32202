import { useEffect, useMemo, useReducer, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { ActionError } from "@/domain/ActionError";
import type { ActionInput, ActionName, ActionOutput } from "@/domain/actions";
import { callAction } from "@/services/backend/callAction";
import { convertToActionError } from "@/services/backend/convertToActionError";
import type { QueryResult } from "@/services/storage/createQueryCache";

import type { QueryState } from "./useCachedSource";

interface Response<Data> {
  inputJson: string;
  attemptIndex: number;
  result: QueryResult<Data>;
}

/**
 * Runs a read-only action whenever the value of `input` changes, and again on reconnect. A null `input` stays
 * `loading`. `retryQuery` keeps a `ready` result on screen while it refetches.
 */
export function useActionQuery<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name> | null,
): QueryState<ActionOutput<Name>> {
  const { backend } = useAdapters();
  const isOnline = useIsOnline();
  const inputJson = input === null ? null : JSON.stringify(input);
  const [attemptIndex, retryQuery] = useReducer((index: number) => index + 1, 0);
  const [response, setResponse] = useState<Response<ActionOutput<Name>> | null>(null);

  useEffect(() => {
    if (inputJson === null || !isOnline) {
      return;
    }
    let isCurrent = true;
    const publishResult = (result: QueryResult<ActionOutput<Name>>): void => {
      if (isCurrent) {
        setResponse({ inputJson, attemptIndex, result });
      }
    };

    callAction(backend, action, JSON.parse(inputJson) as ActionInput<Name>).then(
      (data) => publishResult({ status: "ready", data, isCached: false }),
      (error: unknown) => publishResult({ status: "error", error: convertToActionError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [action, attemptIndex, backend, inputJson, isOnline]);

  return useMemo(() => {
    if (
      response?.inputJson === inputJson &&
      (response.result.status === "ready" || response.attemptIndex === attemptIndex)
    ) {
      return { ...response.result, retryQuery };
    }
    if (inputJson !== null && !isOnline) {
      const error = new ActionError("offline", `action=${action} needs a network connection`);
      return { status: "error", error, retryQuery };
    }
    return { status: "loading", retryQuery };
  }, [action, attemptIndex, inputJson, isOnline, response]);
}
