import type { NotificationType } from "@/domain/models/notification";
import type { User } from "@/domain/models/user";
import { processDeadlines } from "@/functions/src/deadlines/processDeadlines";
import { createNotifications } from "@/functions/src/notifications/createNotifications";
import { sendNotificationEmail } from "@/functions/src/notifications/sendNotificationEmail";
import { createUser } from "@/test/factories/accounts";
import { createConfirmedDate } from "@/test/factories/dates";
import { listDocuments } from "@/test/support/documents";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

async function createNotification(userOverrides: Partial<User> = {}, type: NotificationType = "dateConfirmed") {
  const userId = await createUser(server, { email: "maya@example.com", ...userOverrides });
  await server.firestore.runTransaction(async (transaction) =>
    createNotifications(server, transaction, [userId], { type, targetId: "target" }),
  );
  return String((await listDocuments(server, "notifications"))[0]?.id);
}

async function createNotificationWithFailedSend() {
  jest.spyOn(server.mailSender, "sendMail").mockRejectedValueOnce(new Error("Injected SMTP failure"));
  await expect(sendNotificationEmail(server, await createNotification())).rejects.toThrow("Injected SMTP failure");
}

describe("sendNotificationEmail", () => {
  it("emails a time-critical notification", async () => {
    await sendNotificationEmail(server, await createNotification());

    expect(server.mailSender.sentMails).toMatchObject([
      { to: "maya@example.com", subject: "Candlelit: Your table is confirmed" },
    ]);
  });

  it("reaches a phone account through the SMS gateway", async () => {
    await sendNotificationEmail(server, await createNotification({ email: null, phone: "+442079460958" }));

    expect(server.mailSender.sentMails).toMatchObject([{ to: "442079460958@sms.example.com" }]);
  });

  it.each<[string, Partial<User>, NotificationType]>([
    ["a notification that is not time-critical", {}, "messageReceived"],
    ["a user who has switched emails off", { emailNotificationsEnabled: false }, "dateConfirmed"],
    ["a deleting account", { status: "deleting" }, "dateConfirmed"],
  ])("sends nothing for %s", async (_description, userOverrides, type) => {
    await sendNotificationEmail(server, await createNotification(userOverrides, type));

    expect(server.mailSender.sentMails).toEqual([]);
  });

  it("sends once when the trigger and a deadline run overlap", async () => {
    const notificationId = await createNotification();

    await Promise.all([sendNotificationEmail(server, notificationId), processDeadlines(server)]);

    expect(server.mailSender.sentMails).toHaveLength(1);
  });

  it("does not send again after a success", async () => {
    await sendNotificationEmail(server, await createNotification());
    server.clock.advanceTime({ minutes: 10 });

    await processDeadlines(server);

    expect(server.mailSender.sentMails).toHaveLength(1);
  });

  it("retries a failed send after 2 minutes", async () => {
    await createNotificationWithFailedSend();
    server.clock.advanceTime({ minutes: 2 });

    await processDeadlines(server);

    expect(server.mailSender.sentMails).toHaveLength(1);
  });

  it("stops retrying after 24 hours", async () => {
    await createNotificationWithFailedSend();
    server.clock.advanceTime({ hours: 24, milliseconds: 1 });

    await processDeadlines(server);

    expect(server.mailSender.sentMails).toEqual([]);
    expect(await listDocuments(server, "notifications")).toMatchObject([{ emailDueAt: null }]);
  });

  it("names no member or venue in the emails of a booking", async () => {
    await createConfirmedDate(server);

    await processDeadlines(server);

    expect(server.mailSender.sentMails).toHaveLength(5);
    expect(JSON.stringify(server.mailSender.sentMails)).not.toMatch(/Maya|Theo|Marlowe/);
  });
});
