import { type ActionInput, type ActionName, type ActionOutput, ACTIONS } from "@/domain/actions";
import type { ActionDefinition } from "@/domain/actions/actionDefinition";
import type { ServerContext } from "@/functions/src/core/context";
import { routeAction } from "@/functions/src/routeAction";

/** Sends an action through the router as `userId`, with a role claim that matches the user document. */
export async function runAction<Name extends ActionName>(
  server: ServerContext,
  userId: string,
  action: Name,
  input: ActionInput<Name>,
): Promise<ActionOutput<Name>> {
  const { audience }: ActionDefinition = ACTIONS[action];
  const roleClaim = (await server.getCollection("users").doc(userId).get()).data()?.role;
  return (await routeAction(server, audience, { userId, roleClaim }, { action, input })) as ActionOutput<Name>;
}
