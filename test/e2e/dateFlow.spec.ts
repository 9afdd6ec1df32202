import { MINUTE_MS } from "@/domain/time";

import { createConfirmedDate } from "../factories/dates";
import { createMenuItem } from "../factories/orders";
import { expectChatMessage, sendChatMessage } from "./support/chat";
import { createPairWithPhotos, selectPositiveAnswers, sendAndConfirmFeedback } from "./support/feedback";
import { test } from "./support/fixtures";
import { expectText, tapButton } from "./support/interactions";
import { payWithCard, reviewOrder, serveFirstOrder } from "./support/orders";
import { checkInWithCode, readTableCode } from "./support/venue";

test("two members and the venue complete a date, from check-in to the first message", async ({ server, openApp }) => {
  const startAt = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  const members = await createPairWithPhotos(server);
  const { senderId, recipientId, venue } = await createConfirmedDate(server, { ...members, startAt });
  await createMenuItem(server, venue, { name: "House red" });
  const [mayaPage, theoPage, venuePage] = await Promise.all([
    openApp(senderId),
    openApp(recipientId),
    openApp(venue.ownerId),
  ]);

  await test.step("both members check in with the venue's code", async () => {
    for (const memberPage of [mayaPage, theoPage]) {
      await tapButton(memberPage, /^Next step: Check in at Marlowe’s/);
      await checkInWithCode(memberPage, await readTableCode(venuePage));
    }
    await expectText(mayaPage, "You’re both here");
  });

  await test.step("Theo orders and the venue serves", async () => {
    await tapButton(theoPage, "See the menu");
    await reviewOrder(theoPage, ["House red"]);
    await payWithCard(theoPage);
    await serveFirstOrder(venuePage);
    await expectText(theoPage, "Served. Enjoy!");
    await tapButton(theoPage, "Done");
    await tapButton(theoPage, "Back");
  });

  await test.step("Maya's feedback completes the date and reveals Theo's photo", async () => {
    await tapButton(mayaPage, "Back to your date");
    await tapButton(mayaPage, /^Give feedback/);
    await selectPositiveAnswers(mayaPage);
    await sendAndConfirmFeedback(mayaPage);
    await expectText(mayaPage, "Here’s Theo");
  });

  await test.step("Theo gives feedback and sees Maya's photo", async () => {
    await tapButton(theoPage, /^Next step: How was it with Maya/);
    await selectPositiveAnswers(theoPage);
    await tapButton(theoPage, "Send feedback");
    await expectText(theoPage, "Here’s Maya");
  });

  await test.step("Maya sends the first message", async () => {
    await tapButton(mayaPage, "Message Theo");
    await sendChatMessage(mayaPage, "Ramen on Thursday?");
    await tapButton(theoPage, "Message Maya");
    await expectChatMessage(theoPage, "Maya", "Ramen on Thursday?");
  });
});
