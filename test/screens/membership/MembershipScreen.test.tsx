import { fireEventAsync, screen } from "@testing-library/react-native";

import { createFakeBilling } from "@/dev/fakes/createFakeBilling";
import { ActionError } from "@/domain/ActionError";
import type { Tier } from "@/domain/models/plan";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import type { Billing, StoreEntitlement } from "@/services/adapters/Billing";
import type { FakeBackend } from "@/test/fakes/createFakeBackend";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, openScreen, renderApp, setOnline } from "../support/renderApp";

const ENTITLEMENT: StoreEntitlement = {
  tier: "plus",
  period: "month",
  expiresAt: START_TIME_MS + 30 * DAY_MS,
  receipt: "receipt1",
};

function createBillingBackend(tier: Tier = "free") {
  const backend = createMemberBackend(tier);
  backend.mockCall("getBillingStatus").mockResolvedValue({ isAvailable: true });
  backend.mockCall("redeemReceipt").mockResolvedValue({ tier: "plus" });
  return backend;
}

async function openMembership(backend: FakeBackend, billingOverrides: Partial<Billing> = {}) {
  await renderApp(backend, { billing: { ...createFakeBilling(), ...billingOverrides } });
  await openScreen("Membership");
}

describe("MembershipScreen", () => {
  it("shows every counter", async () => {
    const backend = createBillingBackend("plus");
    backend.setDocument("usage", USER_ID, { requestSentTimes: [START_TIME_MS, START_TIME_MS], visualRefCount: 1 });

    await openMembership(backend);

    expect(screen.getByLabelText("Introductions today: 0 of 3")).toBeOnTheScreen();
    expect(screen.getByLabelText("Opener assists today: 0 of 5")).toBeOnTheScreen();
    expect(screen.getByLabelText("Date requests this week: 2 of 7")).toBeOnTheScreen();
    expect(screen.getByLabelText("Planned dates this week: 0 of 4")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reference photos: 1 of 3")).toBeOnTheScreen();
  });

  it("falls back to Free when the plan expires", async () => {
    const backend = createBillingBackend("plus");
    backend.setDocument("plans", USER_ID, { expiresAt: START_TIME_MS + MINUTE_MS });
    await openMembership(backend);

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText(/^Plus ended on/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Introductions today: 0 of 1")).toBeOnTheScreen();
  });

  it("does not sell the current plan again", async () => {
    await openMembership(createBillingBackend("pro"));

    expect(screen.getByRole("button", { name: "Your current plan" })).toBeDisabled();
  });

  it("sells nothing without a store", async () => {
    await renderApp(createBillingBackend(), { billing: null });

    await openScreen("Membership");

    expect(screen.getByText("Not on sale right now")).toBeOnTheScreen();
  });

  it("sells nothing when the server cannot verify receipts", async () => {
    const backend = createBillingBackend();
    backend.mockCall("getBillingStatus").mockResolvedValue({ isAvailable: false });

    await openMembership(backend);

    expect(screen.getByText("Not on sale right now")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Get Plus/ })).toBeNull();
  });

  it("says when the store cannot list its plans", async () => {
    await openMembership(createBillingBackend(), { getPlans: () => Promise.reject(new Error("Injected failure")) });

    expect(screen.getByText("We couldn’t reach the store. Try again.")).toBeOnTheScreen();
  });

  it("disables the purchase offline", async () => {
    await openMembership(createBillingBackend());

    await setOnline(false);

    expect(screen.getByRole("button", { name: /Get Plus/ })).toBeDisabled();
  });
});

describe("a purchase", () => {
  it("is for the selected tier and period", async () => {
    const purchase = jest.fn().mockResolvedValue(null);
    await openMembership(createBillingBackend(), { purchase });

    await fireEventAsync.press(screen.getByRole("radio", { name: /Pro/ }));
    await fireEventAsync.press(screen.getByRole("tab", { name: "Yearly" }));
    await pressButton(/Get Pro/);

    expect(purchase).toHaveBeenCalledWith("pro-year");
  });

  it("succeeds once the server has redeemed its receipt", async () => {
    const backend = createBillingBackend();
    await openMembership(backend, { purchase: () => Promise.resolve(ENTITLEMENT) });

    await pressButton(/Get Plus/);

    expect(backend.mockCall("redeemReceipt")).toHaveBeenCalledWith({ receipt: "receipt1" });
    expect(screen.getByText("Welcome to Plus")).toBeOnTheScreen();
  });

  it("of a lower tier says when it starts", async () => {
    const backend = createBillingBackend("pro");
    backend.mockCall("redeemReceipt").mockResolvedValue({ tier: "pro" });
    await openMembership(backend);

    await fireEventAsync.press(screen.getByRole("radio", { name: /Plus/ }));
    await pressButton(/Get Plus/);

    expect(screen.getByText("Plus starts when your Pro period ends.")).toBeOnTheScreen();
  });

  it("can be cancelled in the store", async () => {
    await openMembership(createBillingBackend(), { purchase: () => Promise.resolve(null) });

    await pressButton(/Get Plus/);

    expect(screen.getByText("Purchase cancelled. You haven’t been charged.")).toBeOnTheScreen();
  });

  it("shows a failure of the store", async () => {
    await openMembership(createBillingBackend(), { purchase: () => Promise.reject(new Error("Injected failure")) });

    await pressButton(/Get Plus/);

    expect(screen.getByText("The store couldn’t complete your purchase. Try again.")).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  it("confirms the restored plan", async () => {
    await openMembership(createBillingBackend(), { restore: () => Promise.resolve(ENTITLEMENT) });

    await pressButton("Restore");

    expect(screen.getByText("Plus restored.")).toBeOnTheScreen();
  });

  it("says when there is nothing to restore", async () => {
    await openMembership(createBillingBackend());

    await pressButton("Restore");

    expect(screen.getByText("This store account has no membership to restore.")).toBeOnTheScreen();
  });

  it("says when the membership belongs to another account", async () => {
    const backend = createBillingBackend();
    backend.mockCall("redeemReceipt").mockRejectedValue(new ActionError("receiptAlreadyUsed", "Injected refusal"));
    await openMembership(backend, { restore: () => Promise.resolve(ENTITLEMENT) });

    await pressButton("Restore");

    expect(screen.getByText(/belongs to another Candlelit account/)).toBeOnTheScreen();
  });
});

describe("the store's current entitlement", () => {
  async function launchApp(backend: FakeBackend, currentEntitlement = () => Promise.resolve(ENTITLEMENT)) {
    await renderApp(backend, { billing: { ...createFakeBilling(), currentEntitlement } });
  }

  it("is redeemed at launch when the server lacks it", async () => {
    const backend = createBillingBackend();

    await launchApp(backend);

    expect(backend.mockCall("redeemReceipt").mock.calls).toEqual([[{ receipt: "receipt1" }]]);
  });

  it("is not redeemed when it equals the plan", async () => {
    const backend = createBillingBackend("plus");

    await launchApp(backend);

    expect(backend.mockCall("redeemReceipt")).not.toHaveBeenCalled();
  });

  it("is redeemed when the plan renews while the app is open", async () => {
    const backend = createBillingBackend("plus");
    const expiresAt = START_TIME_MS + MINUTE_MS;
    backend.setDocument("plans", USER_ID, { expiresAt });
    const currentEntitlement = jest.fn().mockResolvedValue({ ...ENTITLEMENT, expiresAt });
    await launchApp(backend, currentEntitlement);
    currentEntitlement.mockResolvedValue({ ...ENTITLEMENT, receipt: "renewal" });

    await advanceTime(MINUTE_MS);

    expect(backend.mockCall("redeemReceipt").mock.calls).toEqual([[{ receipt: "renewal" }]]);
  });
});
