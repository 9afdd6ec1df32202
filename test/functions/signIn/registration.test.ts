import { NEW_USER_FIELDS } from "@/test/builders/registration";
import { createMember, createUser } from "@/test/factories/accounts";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

function setBirthDate(userId: string, birthDate: string, timeZone = "Europe/London") {
  return runAction(server, userId, "setBirthDate", { birthDate, timeZone });
}

describe("setBirthDate", () => {
  it.each([
    ["2009-09-24", "2027-09-24T06:59:59Z", "America/Los_Angeles", "underage"],
    ["2009-09-24", "2027-09-24T07:00:00Z", "America/Los_Angeles", "registering"],
    ["2008-02-29", "2026-02-28T12:00:00Z", "Europe/London", "underage"],
    ["2008-02-29", "2026-03-01T12:00:00Z", "Europe/London", "registering"],
  ])("stores %s unchanged at %s in %s, with status=%s", async (birthDate, currentTime, timeZone, status) => {
    const userId = await createUser(server, NEW_USER_FIELDS);
    server.clock.setTime(currentTime);

    await setBirthDate(userId, birthDate, timeZone);

    expect(await getDocument(server, "users", userId)).toMatchObject({ birthDate, status });
  });

  it.each([
    ["2012-03-02", "underage"],
    ["1996-05-17", "registering"],
  ])("ignores a second answer after %s", async (birthDate, status) => {
    const userId = await createUser(server, NEW_USER_FIELDS);
    await setBirthDate(userId, birthDate);

    await setBirthDate(userId, "1990-01-01");

    expect(await getDocument(server, "users", userId)).toMatchObject({ birthDate, status });
  });

  it.each(["2007-02-31", "2030-01-01"])("rejects %s with birthDateInvalid", async (birthDate) => {
    const userId = await createUser(server, NEW_USER_FIELDS);

    await expect(setBirthDate(userId, birthDate)).rejects.toMatchObject({ reason: "birthDateInvalid" });
  });

  it("rejects an unknown time zone", async () => {
    const userId = await createUser(server, NEW_USER_FIELDS);

    await expect(setBirthDate(userId, "1996-05-17", "Mars/Olympus")).rejects.toMatchObject({ reason: "invalidInput" });
  });
});

describe("acceptTerms", () => {
  it("activates the account and records the requested role without granting it", async () => {
    const userId = await createUser(server, { ...NEW_USER_FIELDS, birthDate: "1996-05-17" });

    await runAction(server, userId, "acceptTerms", { requestedRole: "venue" });

    expect(await getDocument(server, "users", userId)).toMatchObject({
      status: "active",
      consentedAt: START_TIME_MS,
      requestedRole: "venue",
      role: "member",
    });
  });

  it("changes the requested role before onboarding completes", async () => {
    const userId = await createUser(server, { requestedRole: "venue", onboardedAt: null });

    await runAction(server, userId, "acceptTerms", { requestedRole: "coach" });

    expect(await getDocument(server, "users", userId)).toMatchObject({ requestedRole: "coach" });
  });

  it.each([
    ["a user who has not passed the age gate", () => createUser(server, NEW_USER_FIELDS), "permissionDenied"],
    ["an under-18 user", () => createUser(server, { ...NEW_USER_FIELDS, status: "underage" }), "accountInactive"],
    ["an onboarded member", () => createMember(server), "permissionDenied"],
  ])("rejects %s", async (_description, createCaller, reason) => {
    const result = runAction(server, await createCaller(), "acceptTerms", { requestedRole: "coach" });

    await expect(result).rejects.toMatchObject({ reason });
  });
});
