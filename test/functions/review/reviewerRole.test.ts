import type { User } from "@/domain/models/user";
import { grantReviewerRole, revokeReviewerRole } from "@/functions/src/review/reviewerRole";
import { routeAction } from "@/functions/src/routeAction";
import { createUser } from "@/test/factories/accounts";
import { getDocument } from "@/test/support/documents";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();
const email = "staff@example.com";

describe("grantReviewerRole", () => {
  it.each<[string, Partial<User>]>([
    [" Staff@Example.com ", { email }],
    ["+44 20 7946 0958", { email: null, phone: "+442079460958" }],
  ])("sets the claim and the user document for contact=%s", async (contact, overrides) => {
    const userId = await createUser(server, { ...overrides, onboardedAt: null });

    await grantReviewerRole(server, contact, START_TIME_MS);

    expect(await getDocument(server, "users", userId)).toMatchObject({ role: "reviewer", onboardedAt: START_TIME_MS });
    expect((await server.auth.getUser(userId)).customClaims).toEqual({ role: "reviewer" });
  });

  it("rejects a contact that has no account", async () => {
    await expect(grantReviewerRole(server, email, START_TIME_MS)).rejects.toThrow("No account has contact=");
  });

  it("rejects an onboarded member", async () => {
    await createUser(server, { email });

    await expect(grantReviewerRole(server, email, START_TIME_MS)).rejects.toThrow("needs a separate account");
  });

  it("rejects a suspended account", async () => {
    await createUser(server, { email, status: "suspended", onboardedAt: null });

    await expect(grantReviewerRole(server, email, START_TIME_MS)).rejects.toThrow("status=suspended");
  });
});

describe("revokeReviewerRole", () => {
  it("returns the account to onboarding", async () => {
    const userId = await createUser(server, { email, role: "reviewer" });

    await revokeReviewerRole(server, email);

    expect(await getDocument(server, "users", userId)).toMatchObject({ role: "member", onboardedAt: null });
    expect((await server.auth.getUser(userId)).customClaims).toEqual({ role: "member" });
  });

  it("stops a session whose token still claims the role", async () => {
    const userId = await createUser(server, { email, role: "reviewer" });
    await revokeReviewerRole(server, email);

    const payload = { action: "dismissReport", input: { reportId: "report" } };
    const result = routeAction(server, "reviewer", { userId, roleClaim: "reviewer" }, payload);

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects an account with another role", async () => {
    await createUser(server, { email, role: "coach" });

    await expect(revokeReviewerRole(server, email)).rejects.toThrow("role=coach");
  });
});
