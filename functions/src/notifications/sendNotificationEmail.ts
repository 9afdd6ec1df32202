import { NOTIFICATION_TEXT } from "../../../domain/notificationText";
import { HOUR_MS, MINUTE_MS } from "../../../domain/time";
import type { Mail } from "../adapters/MailSender";
import { getActiveUser } from "../core/activeUsers";
import type { ServerContext } from "../core/context";
import { getMailAddress } from "../core/getMailAddress";

const RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_EMAIL_AGE_MS = 24 * HOUR_MS;

/** Moves `emailDueAt` to the next retry, so that only one of the trigger and the deadline runs sends the mail. */
function claimDueMail(context: ServerContext, notificationId: string): Promise<Mail | null> {
  const nowMs = context.clock.getCurrentTimeMs();
  const notificationRef = context.getCollection("notifications").doc(notificationId);

  return context.firestore.runTransaction(async (transaction) => {
    const notification = (await transaction.get(notificationRef)).data();
    if (notification?.emailDueAt == null || nowMs < notification.emailDueAt) {
      return null;
    }
    const user = await getActiveUser(context, transaction, notification.userId);
    const to = user?.emailNotificationsEnabled ? getMailAddress(context, user) : null;
    if (to === null || nowMs - notification.createdAt > MAX_EMAIL_AGE_MS) {
      transaction.update(notificationRef, { emailDueAt: null });
      return null;
    }

    transaction.update(notificationRef, { emailDueAt: nowMs + RETRY_DELAY_MS });
    const { title, body } = NOTIFICATION_TEXT[notification.type];
    return {
      to,
      subject: `Candlelit: ${title}`,
      text: `${body}\n\nOpen Candlelit to see more. You can switch these messages off in Settings.`,
    };
  });
}

/** Sends the email of a time-critical notification. After a failure, `processDeadlines` retries it. */
export async function sendNotificationEmail(context: ServerContext, notificationId: string): Promise<void> {
  const mail = await claimDueMail(context, notificationId);
  if (mail !== null) {
    await context.mailSender.sendMail(mail);
    await context.getCollection("notifications").doc(notificationId).update({ emailDueAt: null });
  }
}
