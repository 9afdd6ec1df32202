import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { ActionError } from "@/domain/ActionError";
import type { Role } from "@/domain/models/user";
import { convertToActionError } from "@/services/backend/convertToActionError";

interface RoleClaim {
  isCurrent: boolean;
  error: ActionError | null;
  refreshClaim: () => void;
}

/**
 * Keeps the ID token's role claim equal to `role`. The first role counts as current, so that a launch does not wait
 * for the network; after a change, the new role's screens must wait for the new token.
 */
export function useRoleClaim(role: Role): RoleClaim {
  const { backend } = useAdapters();
  const [claimedRole, setClaimedRole] = useState(role);
  const [failure, setFailure] = useState<{ role: Role; error: ActionError } | null>(null);

  const refreshClaim = useCallback(() => {
    backend.refreshRoleClaim(role).then(
      () => setClaimedRole(role),
      (error: unknown) => setFailure({ role, error: convertToActionError(error) }),
    );
  }, [backend, role]);
  useEffect(refreshClaim, [refreshClaim]);

  return { isCurrent: claimedRole === role, error: failure?.role === role ? failure.error : null, refreshClaim };
}
