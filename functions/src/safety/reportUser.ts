import type { ActionInput } from "../../../domain/actions";
import type { Pair } from "../../../domain/models/pair";
import type { Photo } from "../../../domain/models/profile";
import type { ReportedMessage } from "../../../domain/models/safety";
import { buildProfileSummary } from "../../../domain/profileSummary";
import { parseMessage } from "../chat/parseMessage";
import type { ActionContext } from "../core/context";
import { listData, requireData } from "../core/documents";
import { getPhotoPath } from "../photos/getPhotoPath";
import { requirePair } from "./requirePair";
import { saveReport } from "./saveReport";

const MAX_REPORTED_MESSAGE_COUNT = 50;

/** Returns the pair's newest messages, oldest first. An unsent message has no body and is left out. */
async function listRecentMessages(context: ActionContext, { conversationId }: Pair): Promise<ReportedMessage[]> {
  if (conversationId === null) {
    return [];
  }
  const snapshot = await context
    .getCollection("messages")
    .where("conversationId", "==", conversationId)
    .orderBy("sentAt", "desc")
    .limit(MAX_REPORTED_MESSAGE_COUNT)
    .get();

  return listData(snapshot)
    .map(parseMessage)
    .filter(({ unsent }) => !unsent)
    .reverse()
    .map(({ senderId, body, sentAt }) => ({
      author: senderId === context.userId ? "reporter" : "target",
      body,
      sentAt,
    }));
}

async function copyPhoto(context: ActionContext, photo: Photo, reportId: string): Promise<void> {
  const content = await context.blobStore.readFile(photo.storagePath);
  if (content !== null) {
    const copyPath = getPhotoPath({ kind: "reported", parentId: reportId, photoId: photo.id });
    await context.blobStore.writeFile(copyPath, content);
  }
}

/** Reads the profile, not its summary, so that it works after a block, a suspension or a deletion request too. */
export async function reportUser(
  context: ActionContext,
  { userId: targetUserId, reason, details }: ActionInput<"reportUser">,
): Promise<void> {
  const nowMs = context.clock.getCurrentTimeMs();
  const profileRef = context.getCollection("profiles").doc(targetUserId);
  const pair = await requirePair(context, targetUserId);
  const [profile, photos, messages] = await Promise.all([
    profileRef.get().then(requireData),
    context.getCollection("photos").where("userId", "==", targetUserId).orderBy("order").get().then(listData),
    listRecentMessages(context, pair),
  ]);
  const { firstName, age, city, values, pace, tastes } = buildProfileSummary(profile, [], nowMs);

  const reportId = await saveReport(context, {
    targetUserId,
    reason,
    details,
    evidence: {
      profile: { firstName, age, city, values, pace, tastes },
      photoIds: photos.map(({ id }) => id),
      lateCancellations: profile.lateCancellations,
      messages,
    },
  });
  // The copies follow the report, so that erasure can find every one. A repeated call completes a failed copy.
  await Promise.all(photos.map((photo) => copyPhoto(context, photo, reportId)));
  // An erasure that started meanwhile may have cleared the directory before the copies arrived.
  if (!(await profileRef.get()).exists) {
    await context.blobStore.deleteDirectory(`reports/${reportId}`);
  }
}
