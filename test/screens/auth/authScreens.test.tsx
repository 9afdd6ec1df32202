import { fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError, type ErrorDetails, type ErrorReason } from "@/domain/ActionError";
import type { User } from "@/domain/models/user";
import { buildUser } from "@/test/builders/accounts";
import { NEW_USER_FIELDS } from "@/test/builders/registration";
import { createFakeBackend } from "@/test/fakes/createFakeBackend";

import { createAccountBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

const EMAIL = "maya@example.com";

function buildError(reason: ErrorReason, details?: ErrorDetails) {
  return new ActionError(reason, "Injected error", details);
}

async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

describe("SignInScreen", () => {
  async function openSignIn(kind: "email" | "phone", contact: string) {
    const backend = createFakeBackend();
    await renderApp(backend);
    await pressButton(`Continue with ${kind}`);
    await enterText(kind === "email" ? "Email address" : "Phone number", contact);
    return backend;
  }

  it("requests a code for the normalized contact with a 15-second timeout", async () => {
    const backend = await openSignIn("email", " Maya@Example.com ");
    jest.spyOn(backend, "callFunction");

    await pressButton("Send my code");

    expect(backend.callFunction).toHaveBeenCalledWith("requestSignInCode", { contact: EMAIL }, 15_000);
  });

  it("explains a phone number with no country code and keeps it", async () => {
    await openSignIn("phone", "020 7946 0958");

    await pressButton("Send my code");

    expect(screen.getByRole("alert")).toHaveTextContent(/starting with \+ and your country code/);
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("020 7946 0958");
  });

  it("offers to try again after a timeout", async () => {
    const backend = await openSignIn("email", EMAIL);
    backend.mockCall("requestSignInCode").mockRejectedValue(buildError("timeout"));

    await pressButton("Send my code");

    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  });

  it("says when the next code can be sent", async () => {
    const backend = await openSignIn("email", EMAIL);
    const retryAt = Date.parse("2027-01-14T12:40:00Z");
    backend.mockCall("requestSignInCode").mockRejectedValue(buildError("signInCodeLimitReached", { retryAt }));

    await pressButton("Send my code");

    expect(screen.getByText("You’ve asked for a lot of codes. Try again after 12:40 today.")).toBeOnTheScreen();
  });

  it("opens code entry if a code was sent moments ago", async () => {
    const backend = await openSignIn("email", EMAIL);
    backend.mockCall("requestSignInCode").mockRejectedValue(buildError("signInCodeRecentlySent"));

    await pressButton("Send my code");

    expect(getCurrentRoute()?.name).toBe("VerifyCode");
  });

  it("offers email if phone codes are unavailable", async () => {
    const backend = await openSignIn("phone", "+44 20 7946 0958");
    backend.mockCall("requestSignInCode").mockRejectedValue(buildError("phoneSignInUnavailable"));
    await pressButton("Send my code");

    await pressButton("Use email instead");

    expect(screen.getByLabelText("Email address")).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    await openSignIn("email", EMAIL);

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send my code" })).toBeDisabled();
  });
});

describe("VerifyCodeScreen", () => {
  async function openCodeEntry() {
    const backend = createFakeBackend();
    backend.setDocument("users", USER_ID, buildUser(USER_ID, NEW_USER_FIELDS));
    await renderApp(backend);
    await openScreen("VerifyCode", { contact: { kind: "email", value: EMAIL } });
    return backend;
  }

  it("submits a pasted code without its space", async () => {
    const backend = await openCodeEntry();

    await enterText("6-digit code", "123 456");

    expect(backend.mockCall("verifySignInCode")).toHaveBeenCalledWith({ contact: EMAIL, code: "123456" });
  });

  it("leads a new user to the age gate", async () => {
    const backend = await openCodeEntry();
    backend.mockCall("verifySignInCode").mockResolvedValue({ customToken: USER_ID });

    await enterText("6-digit code", "123456");

    expect(await screen.findByText("When were you born?")).toBeOnTheScreen();
  });

  it("shows the remaining attempts after a wrong code", async () => {
    const backend = await openCodeEntry();
    backend
      .mockCall("verifySignInCode")
      .mockRejectedValue(buildError("signInCodeIncorrect", { remainingAttemptCount: 1 }));

    await enterText("6-digit code", "123456");

    expect(screen.getByText("That code isn’t right. 1 try left.")).toBeOnTheScreen();
  });

  it("resubmits the same code after a timeout", async () => {
    const backend = await openCodeEntry();
    backend.mockCall("verifySignInCode").mockRejectedValueOnce(buildError("timeout"));
    await enterText("6-digit code", "123456");

    await pressButton("Try again");

    expect(backend.mockCall("verifySignInCode")).toHaveBeenNthCalledWith(2, { contact: EMAIL, code: "123456" });
  });

  it("disables resending for 30 seconds after each code", async () => {
    const backend = await openCodeEntry();
    backend.mockCall("requestSignInCode").mockResolvedValue(null);
    await advanceTime(30_000);

    await pressButton("Send a new code");

    expect(screen.getByRole("button", { name: "Send a new code in 30s" })).toBeDisabled();
  });

  it("shows why a new code was not sent", async () => {
    const backend = await openCodeEntry();
    backend.mockCall("requestSignInCode").mockRejectedValue(buildError("signInCodeSendFailed"));
    await advanceTime(30_000);

    await pressButton("Send a new code");

    expect(screen.getByText(/We couldn’t send your code/)).toBeOnTheScreen();
  });
});

describe("BirthDateScreen", () => {
  async function submitBirthDate(day: string, month: string, year: string) {
    const backend = createAccountBackend(NEW_USER_FIELDS);
    await renderApp(backend);
    await enterText("Day", day);
    await enterText("Month", month);
    await enterText("Year", year);
    await pressButton("Continue");
    return backend;
  }

  it("refuses 31 February", async () => {
    await submitBirthDate("31", "2", "2007");

    expect(screen.getByText(/That date doesn’t look right/)).toBeOnTheScreen();
  });

  it("asks for confirmation before it sends the date", async () => {
    const backend = await submitBirthDate("17", "5", "1996");

    expect(screen.getByText("You’re 30?")).toBeOnTheScreen();
    expect(backend.mockCall("setBirthDate")).not.toHaveBeenCalled();
  });

  it("sends the confirmed date with the phone's time zone", async () => {
    const backend = await submitBirthDate("17", "5", "1996");

    await pressButton("Yes, that’s right");

    expect(backend.mockCall("setBirthDate")).toHaveBeenCalledWith({
      birthDate: "1996-05-17",
      timeZone: "Europe/London",
    });
  });
});

describe("ConsentScreen", () => {
  async function openConsent() {
    const backend = createAccountBackend({ ...NEW_USER_FIELDS, birthDate: "1996-05-17" });
    await renderApp(backend);
    return backend;
  }

  it("tells a member what goes to the AI model", async () => {
    await openConsent();

    expect(screen.getByText(/An AI model receives your first name/)).toBeOnTheScreen();
  });

  it.each([
    ["I run a venue", "venue"],
    ["I’m a coach", "coach"],
  ])("sends the choice %j as requestedRole=%s", async (label, requestedRole) => {
    const backend = await openConsent();
    await fireEventAsync.press(screen.getByRole("radio", { name: label }));

    await pressButton("Agree and continue");

    expect(backend.mockCall("acceptTerms")).toHaveBeenCalledWith({ requestedRole });
  });
});

describe("registration screens", () => {
  it.each<[string, Partial<User>]>([
    ["the age gate", NEW_USER_FIELDS],
    ["the under-18 screen", { status: "underage" }],
    ["consent", { status: "registering" }],
    ["onboarding", { onboardedAt: null }],
  ])("opens Settings from %s", async (_description, userFields) => {
    await renderApp(createAccountBackend(userFields));

    await pressButton("Settings");

    expect(getCurrentRoute()?.name).toBe("Settings");
  });
});

describe("LegalScreen", () => {
  it.each([
    ["terms", /You must be 18 or over/],
    ["privacy", /comes from GeoNames/],
    ["safety", /never told who reported them/],
  ] as const)("shows document=%s before sign-in", async (document, expectedText) => {
    await renderApp(createFakeBackend());

    await openScreen("Legal", { document });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
