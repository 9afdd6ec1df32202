import { Timestamp } from "firebase-admin/firestore";
import { logger } from "firebase-functions";

import { DAY_MS, HOUR_MS } from "@/domain/time";
import { createKeyedHash } from "@/functions/src/core/createKeyedHash";
import { requestSignInCode } from "@/functions/src/signIn/requestSignInCode";
import { verifySignInCode } from "@/functions/src/signIn/verifySignInCode";
import { getDocument, listDocuments } from "@/test/support/documents";
import { listOutcomes } from "@/test/support/listOutcomes";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();
const EMAIL = "user@example.com";
const IP_ADDRESS = "203.0.113.7";
// One digit short, so it never equals a random code.
const WRONG_CODE = "00000";

/** Returns the code that was mailed. */
async function requestCode(contact = EMAIL) {
  await requestSignInCode(server, { contact }, IP_ADDRESS);
  return String(server.mailSender.sentMails.at(-1)?.text.slice(0, 6));
}

async function requestCodes(codeCount: number, intervalMinutes: number) {
  for (let index = 0; index < codeCount; index++) {
    await requestCode();
    server.clock.advanceTime({ minutes: intervalMinutes });
  }
}

/** Returns the user id in the custom token. */
async function verifyCode(code: string, contact = EMAIL): Promise<string> {
  const { customToken } = await verifySignInCode(server, { contact, code }, IP_ADDRESS);
  return JSON.parse(Buffer.from(String(customToken.split(".")[1]), "base64url").toString()).uid;
}

async function signIn(contact = EMAIL) {
  server.clock.advanceTime({ minutes: 1 });
  return verifyCode(await requestCode(contact), contact);
}

async function attemptWrongCodes(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(verifyCode(WRONG_CODE)).rejects.toThrow();
  }
}

describe("requestSignInCode", () => {
  it("mails a 6-digit code to exactly the address given, with its plus part", async () => {
    await requestCode("user+dates@example.com");

    expect(server.mailSender.sentMails).toMatchObject([
      { to: "user+dates@example.com", text: expect.stringMatching(/^\d{6} is your Candlelit code/) },
    ]);
  });

  it("sends a phone code to the email-to-SMS address", async () => {
    await requestCode("+44 020 7946 0958");

    expect(server.mailSender.sentMails).toMatchObject([{ to: "442079460958@sms.example.com" }]);
  });

  it("rejects a phone number if no SMS address template is configured", async () => {
    const result = requestSignInCode({ ...server, smsAddressTemplate: null }, { contact: "+442079460958" }, IP_ADDRESS);

    await expect(result).rejects.toMatchObject({ reason: "phoneSignInUnavailable" });
  });

  it("rejects a malformed contact", async () => {
    await expect(requestCode("user@")).rejects.toMatchObject({ reason: "contactInvalid" });
  });

  it("stores only a hash, counters and a deletion time 24 hours ahead", async () => {
    await requestCode();

    expect(await getDocument(server, "signInCodes", createKeyedHash(server, EMAIL))).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      expiresAt: Date.parse("2027-01-14T12:10:00Z"),
      attemptCount: 0,
      sentTimes: [START_TIME_MS],
      deleteAt: Timestamp.fromMillis(START_TIME_MS + DAY_MS),
    });
  });

  it("rejects a second code within 30 seconds", async () => {
    await requestCode();
    server.clock.advanceTime({ milliseconds: 29_999 });

    await expect(requestCode()).rejects.toMatchObject({ reason: "signInCodeRecentlySent" });
  });

  it("replaces the code after 30 seconds", async () => {
    const firstCode = await requestCode();
    server.clock.advanceTime({ seconds: 30 });

    await requestCode();

    await expect(verifyCode(firstCode)).rejects.toMatchObject({ reason: "signInCodeIncorrect" });
  });

  it("rejects a sixth code in an hour, and says when the next is allowed", async () => {
    await requestCodes(5, 1);

    await expect(requestCode()).rejects.toMatchObject({
      reason: "signInCodeLimitReached",
      details: { retryAt: START_TIME_MS + HOUR_MS },
    });
  });

  it("rejects an eleventh code in a day", async () => {
    await requestCodes(10, 60);

    await expect(requestCode()).rejects.toMatchObject({ details: { retryAt: START_TIME_MS + DAY_MS } });
  });

  it("sends an eleventh code 24 hours after the first", async () => {
    await requestCodes(10, 60);
    server.clock.setTime(START_TIME_MS + DAY_MS);

    await requestCode();

    expect(server.mailSender.sentMails).toHaveLength(11);
  });

  it("rejects the 101st request from one IP address in an hour", async () => {
    await requestCode();
    const counters = await server.getCollection("rateLimits").get();
    await counters.docs[0]?.ref.update({ count: 100 });

    await expect(requestCode("other@example.com")).rejects.toMatchObject({ reason: "rateLimited" });
  });
});

describe("requestSignInCode when the send fails", () => {
  async function requestCodeDuringOutage(runDuringSend?: () => Promise<void>) {
    jest.spyOn(server.mailSender, "sendMail").mockImplementationOnce(async ({ to, text }) => {
      await runDuringSend?.();
      throw new Error(`Injected refusal of to=${to}, text=${text}`);
    });
    await expect(requestCode()).rejects.toMatchObject({ reason: "signInCodeSendFailed" });
  }

  beforeEach(() => {
    jest.spyOn(logger, "error").mockImplementation(() => undefined);
  });

  it("allows an immediate retry", async () => {
    await requestCodeDuringOutage();

    await requestCode();

    expect(server.mailSender.sentMails).toHaveLength(1);
  });

  it("keeps the previous code valid", async () => {
    const code = await requestCode();
    server.clock.advanceTime({ minutes: 1 });

    await requestCodeDuringOutage();

    await expect(verifyCode(code)).resolves.toEqual(expect.any(String));
  });

  it("counts the send if its code was attempted meanwhile", async () => {
    await requestCodeDuringOutage(() => attemptWrongCodes(1));

    await expect(requestCode()).rejects.toMatchObject({ reason: "signInCodeRecentlySent" });
  });

  it("logs neither the address nor the code", async () => {
    await requestCodeDuringOutage();

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(jest.mocked(logger.error).mock.calls)).not.toMatch(/example\.com|is your Candlelit code/);
  });
});

describe("verifySignInCode", () => {
  it("creates a registering account with a UUID", async () => {
    const userId = await signIn();

    expect(await getDocument(server, "users", userId)).toMatchObject({
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      email: EMAIL,
      phone: null,
      status: "registering",
    });
  });

  it("stores the role claim on the Auth record", async () => {
    const userId = await signIn();

    expect((await server.auth.getUser(userId)).customClaims).toEqual({ role: "member" });
  });

  it("gives a returning venue owner the venue claim", async () => {
    const userId = await signIn();
    await server.getCollection("users").doc(userId).update({ role: "venue" });

    await signIn();

    expect((await server.auth.getUser(userId)).customClaims).toEqual({ role: "venue" });
  });

  it.each([
    [" User@Example.com ", "user@example.com"],
    ["+44 020 7946 0958", "+44 20 7946 0958"],
  ])("signs %j and %j in to one account", async (firstContact, secondContact) => {
    expect(await signIn(firstContact)).toBe(await signIn(secondContact));
  });

  it("accepts a code pasted with a space", async () => {
    const code = await requestCode();

    await expect(verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).resolves.toEqual(expect.any(String));
  });

  it("accepts a code 1 ms before it expires", async () => {
    const code = await requestCode();
    server.clock.advanceTime({ minutes: 10, milliseconds: -1 });

    await expect(verifyCode(code)).resolves.toEqual(expect.any(String));
  });

  it("rejects a code after 10 minutes", async () => {
    const code = await requestCode();
    server.clock.advanceTime({ minutes: 10 });

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: "signInCodeExpired" });
  });

  it("rejects the code of another contact", async () => {
    const code = await requestCode("other@example.com");

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: "signInCodeExpired" });
  });

  it("accepts one of two parallel uses of a code", async () => {
    const code = await requestCode();

    const outcomes = await listOutcomes([verifyCode(code), verifyCode(code)]);

    expect(outcomes).toEqual(["fulfilled", "signInCodeExpired"]);
  });

  it("reports the remaining attempts after a wrong code", async () => {
    await requestCode();

    await expect(verifyCode(WRONG_CODE)).rejects.toMatchObject({
      reason: "signInCodeIncorrect",
      details: { remainingAttemptCount: 4 },
    });
  });

  it("creates no account for a wrong code", async () => {
    await requestCode();

    await attemptWrongCodes(1);

    expect(await listDocuments(server, "users")).toEqual([]);
  });

  it("accepts the right code on the fifth attempt", async () => {
    const code = await requestCode();
    await attemptWrongCodes(4);

    await expect(verifyCode(code)).resolves.toEqual(expect.any(String));
  });

  it("rejects the right code after five parallel wrong attempts", async () => {
    const code = await requestCode();
    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(WRONG_CODE)));

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: "signInAttemptsExhausted" });
  });

  it("suspends the new account of a contact whose erased account was suspended", async () => {
    await server.getCollection("contacts").doc(createKeyedHash(server, EMAIL)).set({ userId: null, isSuspended: true });

    const userId = await signIn();

    expect(await getDocument(server, "users", userId)).toMatchObject({ status: "suspended" });
    expect(await listDocuments(server, "suspensions")).toMatchObject([{ userId }]);
  });
});
