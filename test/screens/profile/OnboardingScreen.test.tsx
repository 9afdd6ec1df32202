import { fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import { createUserStorage } from "@/services/storage/userStorage";
import { buildProfileInput } from "@/test/builders/registration";

import { createAccountBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, renderApp, setOnline } from "../support/renderApp";

const storage = createUserStorage(USER_ID);

async function startApp() {
  const backend = createAccountBackend({ onboardedAt: null });
  await renderApp(backend);
  return backend;
}

async function resumeAtStep(stepName: string, overrides: object = {}) {
  await storage.writeValue("onboardingDraft", { ...buildProfileInput(), city: "Bristol", stepName, ...overrides });
  return startApp();
}

async function searchCity(query: string) {
  await fireEventAsync.changeText(screen.getByLabelText("City"), query);
  await advanceTime(300);
}

describe("OnboardingScreen", () => {
  it.each([
    ["", /Enter your first name/],
    ["@maya", /No links, handles or numbers/],
  ])("refuses the first name %j with the reason", async (firstName, expectedMessage) => {
    await startApp();
    await fireEventAsync.changeText(screen.getByLabelText("First name"), firstName);

    await pressButton("Continue");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("goes back from the first step to the choice of role", async () => {
    await startApp();

    await pressButton("Back");

    expect(getCurrentRoute()?.name).toBe("Consent");
  });

  it("returns from the choice of role if it is unchanged", async () => {
    await startApp();
    await pressButton("Back");

    await pressButton("Agree and continue");

    expect(getCurrentRoute()?.name).toBe("firstName");
  });

  it("resumes at the same step after a restart", async () => {
    await startApp();
    await fireEventAsync.changeText(screen.getByLabelText("First name"), "Maya");
    await pressButton("Continue");
    await screen.unmountAsync();

    await startApp();

    expect(screen.getByRole("progressbar", { name: "Step 2 of 9" })).toBeOnTheScreen();
  });

  it("goes back to an earlier answer after resuming", async () => {
    await resumeAtStep("values");

    await pressButton("Back");

    expect(screen.getByLabelText("City")).toHaveDisplayValue("Bristol");
  });

  it("resumes no later than the first unanswered question", async () => {
    await resumeAtStep("photos", { seeking: [] });

    expect(getCurrentRoute()?.name).toBe("seeking");
  });

  it("discards a malformed draft", async () => {
    await resumeAtStep("photos", { values: "honesty" });

    expect(screen.getByLabelText("First name")).toHaveDisplayValue("");
  });

  it("explains an inverted age range", async () => {
    await resumeAtStep("ageRange", { ageMax: 30 });

    await fireEventAsync.changeText(screen.getByLabelText("Youngest"), "31");

    expect(screen.getByText("The oldest age can’t be below the youngest.")).toBeOnTheScreen();
  });

  it("needs a new selection once the city is edited", async () => {
    await resumeAtStep("city");

    await searchCity("Bath");

    expect(screen.getByRole("button", { name: "Choose a city" })).toBeDisabled();
  });

  it("searches once when typing pauses", async () => {
    const backend = await resumeAtStep("city");
    await fireEventAsync.changeText(screen.getByLabelText("City"), "Ba");

    await searchCity("Bath");

    expect(backend.mockCall("searchCities").mock.calls).toEqual([[{ query: "Bath" }]]);
  });

  it("says when no city matches", async () => {
    const backend = await resumeAtStep("city");
    backend.mockCall("searchCities").mockResolvedValue({ cities: [] });

    await searchCity("Qqq");

    expect(screen.getByText("No city found")).toBeOnTheScreen();
  });

  it("says that the city search needs a connection", async () => {
    await resumeAtStep("city");
    await setOnline(false);

    await searchCity("Bath");

    expect(screen.getByText("You’re offline. Reconnect and try again.")).toBeOnTheScreen();
  });

  it("disables a sixth value", async () => {
    await resumeAtStep("values");

    expect(screen.getByRole("checkbox", { name: "Nature" })).toBeDisabled();
  });

  it("does not continue with four values", async () => {
    await resumeAtStep("values");

    await fireEventAsync.press(screen.getByRole("checkbox", { name: "Honesty" }));

    expect(screen.getByRole("button", { name: "Choose 1 more" })).toBeDisabled();
  });

  it("submits the answers with no photo", async () => {
    const backend = await resumeAtStep("photos");

    await pressButton("Finish");

    expect(backend.mockCall("completeOnboarding")).toHaveBeenCalledWith(expect.objectContaining(buildProfileInput()));
  });

  it("does not finish while a photo uploads", async () => {
    await resumeAtStep("photos");

    await pressButton("Add photo 1");

    expect(screen.getByRole("button", { name: "Finish" })).toBeDisabled();
  });

  it("keeps the draft if the submission fails", async () => {
    const backend = await resumeAtStep("photos");
    backend.mockCall("completeOnboarding").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await pressButton("Finish");

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
    expect(await storage.readValue("onboardingDraft")).toMatchObject({ firstName: "Maya" });
  });

  it("removes the draft once onboarding completes", async () => {
    const backend = await resumeAtStep("photos");
    backend.mockCall("completeOnboarding").mockResolvedValue(null);

    await pressButton("Finish");

    expect(await storage.readValue("onboardingDraft")).toBeUndefined();
  });
});
