import type { CollectionName, Documents } from "@/domain/collections";

import type { Simulation } from "./Simulation";

/** Returns what the commands choose from and the invariants check. */
export function getState({ server, charges, documentsByPath }: Simulation) {
  const entries = [...documentsByPath];

  // Most document ids are random, so a seed reproduces a sequence only if the lists are ordered by something else.
  function listSorted<Name extends CollectionName>(name: Name, getSortKey: (document: Documents[Name]) => unknown) {
    return entries
      .filter(([path]) => path.startsWith(`${name}/`))
      .map(([, document]) => document as Documents[Name])
      .sort((left, right) => String(getSortKey(left)).localeCompare(String(getSortKey(right))));
  }

  return {
    users: listSorted("users", ({ id }) => id),
    usage: listSorted("usage", ({ userId }) => userId),
    pairs: listSorted("pairs", ({ memberIds }) => [...memberIds].sort()),
    matches: listSorted("matches", ({ userA, userB }) => [userA, userB]),
    requests: listSorted("dateRequests", ({ createdAt }) => createdAt),
    dates: listSorted("dates", ({ createdAt }) => createdAt),
    slots: listSorted("slots", ({ id }) => id),
    orders: listSorted("orders", ({ createdAt }) => createdAt),
    conversations: listSorted("conversations", ({ memberIds }) => memberIds),
    charges: [...charges.values()],
    nowMs: server.clock.getCurrentTimeMs(),
  };
}

export type State = ReturnType<typeof getState>;

export function isAccountActive({ users }: State, userId: string): boolean {
  return users.some(({ id, status }) => id === userId && status === "active");
}
