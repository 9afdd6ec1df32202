import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";

const PAGE_SIZE = 400;

/** Deletes the caller's messages about `dateId`, or all of their messages if it is null. Preference memory is kept. */
export async function clearCompanionChat(
  context: ActionContext,
  { dateId }: ActionInput<"clearCompanionChat">,
): Promise<void> {
  const ownMessages = context.getCollection("companionMessages").where("userId", "==", context.userId);
  const pageQuery = (dateId === null ? ownMessages : ownMessages.where("dateId", "==", dateId))
    .select()
    .limit(PAGE_SIZE);

  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = context.firestore.batch();
    page.docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
    page = await pageQuery.get();
  }
}
