import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";

export async function setEmailNotifications(
  context: ActionContext,
  { isEnabled }: ActionInput<"setEmailNotifications">,
): Promise<void> {
  await context.getCollection("users").doc(context.userId).update({ emailNotificationsEnabled: isEnabled });
}
