import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { parseArticleBody } from "@/app/community/parseArticleBody";
import { ActionError } from "@/domain/ActionError";
import type { Article, Coach } from "@/domain/models/coach";
import type { ArticleSubmission } from "@/domain/models/review";
import { ARTICLE_CONTENT, buildArticle, buildCoach, buildSubmission, COACH_DETAILS } from "@/test/builders/partners";

import { createAccountBackend, createMemberBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

const articleId = "article-1";

function createCommunityBackend(...articles: Partial<Article>[]) {
  const backend = createMemberBackend();
  backend.setDocument("coaches", "nadia", buildCoach("nadia"));
  for (const article of articles.map((overrides) => buildArticle(articleId, "nadia", overrides))) {
    backend.setDocument("articles", article.id, article);
  }
  return backend;
}

async function openCommunity(backend = createCommunityBackend({})) {
  await renderApp(backend);
  await openScreen("MemberTabs", { screen: "Community" });
}

async function openArticle(body: string) {
  await renderApp(createCommunityBackend({ body }));
  await openScreen("Article", { articleId });
}

describe("CommunityScreen", () => {
  it("shows the author and the reading time", async () => {
    await openCommunity(createCommunityBackend({ body: "word ".repeat(450) }));

    expect(screen.getByText("Nadia Rahman · 3 min read")).toBeOnTheScreen();
  });

  it("filters by topic", async () => {
    await openCommunity(createCommunityBackend({}, { id: "article-2", topic: "safety", title: "Getting home" }));

    await fireEventAsync.press(screen.getByRole("radio", { name: "Staying safe" }));

    expect(screen.getByText("Getting home")).toBeOnTheScreen();
    expect(screen.queryByText(ARTICLE_CONTENT.title)).toBeNull();
  });

  it("shows the empty state if no article is listed", async () => {
    await openCommunity(createCommunityBackend({ isListed: false }));

    expect(screen.getByText("Nothing to read yet")).toBeOnTheScreen();
  });

  it("offers a retry if the articles cannot load", async () => {
    const backend = createCommunityBackend();
    backend.setReadFault("articles", "internal");

    await openCommunity(backend);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("leads from the coach directory to a coach's articles", async () => {
    await openCommunity();
    await fireEventAsync.press(screen.getByRole("tab", { name: "Coaches" }));

    await pressButton(/Nadia Rahman/);

    expect(screen.getByText(ARTICLE_CONTENT.title)).toBeOnTheScreen();
  });
});

describe("ArticleScreen", () => {
  it("says that a deleted article is gone", async () => {
    await renderApp(createCommunityBackend());

    await openScreen("Article", { articleId });

    expect(screen.getByText("This article isn’t on Candlelit any more.")).toBeOnTheScreen();
  });

  it("opens an https link", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openArticle("Read [this](https://example.com/a?b=1&c=2).");

    await fireEventAsync.press(screen.getByRole("link", { name: "this" }));

    expect(openUrl).toHaveBeenCalledWith("https://example.com/a?b=1&c=2");
  });

  it("shows HTML as text", async () => {
    await openArticle("<script>alert(1)</script>");

    expect(screen.getByText("<script>alert(1)</script>")).toBeOnTheScreen();
  });

  it("shows only the alternative text of an image", async () => {
    await openArticle("![A table](https://tracker.example.com/pixel.png)");

    expect(screen.getByText("A table")).toBeOnTheScreen();
    expect(screen.queryByRole("link")).toBeNull();
  });
});

describe("parseArticleBody", () => {
  it.each([
    ["## Title", [{ type: "heading", spans: [{ text: "Title" }] }]],
    ["> Quote", [{ type: "quote", spans: [{ text: "Quote" }] }]],
    ["**_Both_**", [{ type: "paragraph", spans: [{ text: "Both", isBold: true, isItalic: true }] }]],
    ["- Item", [{ type: "listItem", marker: "•", spans: [{ text: "Item" }] }]],
    ["3. Item", [{ type: "listItem", marker: "3.", spans: [{ text: "Item" }] }]],
    ["It's 1 < 2 & fine", [{ type: "paragraph", spans: [{ text: "It's 1 < 2 & fine" }] }]],
    ["![Alt](https://example.com/a.png)", [{ type: "paragraph", spans: [{ text: "Alt" }] }]],
  ])("parses %s", (body, expectedBlocks) => {
    expect(parseArticleBody(body)).toEqual(expectedBlocks);
  });

  it.each([
    "[a](javascript:alert(1))",
    "[a](data:text/html,x)",
    "[a](http://example.com)",
    "[a](tel:999)",
    "[a](candlelit://settings)",
    "[a](//example.com)",
    "[a](https://bank.example@other.example)",
    "[a][b]\n\n[b]: file:///notes.txt",
    '<a href="https://example.com">a</a>',
    "www.example.com and me@example.com",
  ])("finds no link in %s", (body) => {
    const spans = parseArticleBody(body).flatMap((block) => block.spans);

    expect(spans.filter(({ url }) => url !== undefined)).toEqual([]);
  });

  it("falls back to plain text for nesting that overflows the stack", () => {
    const body = ">".repeat(10_000);

    expect(parseArticleBody(body)).toEqual([{ type: "paragraph", spans: [{ text: body }] }]);
  });
});

async function renderCoach({ coach, article }: { coach?: Partial<Coach>; article?: Partial<ArticleSubmission> } = {}) {
  const backend = createAccountBackend({ role: "coach", requestedRole: "coach" });
  const ownerId = USER_ID;
  backend.setDocument("coaches", ownerId, buildCoach(ownerId, coach));
  backend.setDocument(
    "submissions",
    ownerId,
    buildSubmission({ id: ownerId, kind: "coach", ownerId, content: COACH_DETAILS }),
  );
  if (article) {
    const submission = buildSubmission({
      id: articleId,
      kind: "article",
      ownerId,
      content: ARTICLE_CONTENT,
      ...article,
    });
    backend.setDocument("submissions", articleId, submission);
  }
  await renderApp(backend);
  return backend;
}

async function writeArticle() {
  await pressButton("Write an article");
  await advanceTime(1000);
  await fireEventAsync.changeText(screen.getByLabelText("Title"), "On listening");
  await fireEventAsync.changeText(screen.getByLabelText("Article"), "Ask one more question.");
}

async function sendArticle() {
  await fireEventAsync.press(screen.getByRole("tab", { name: "Preview" }));
  await pressButton("Send for review");
  await advanceTime(1000);
}

describe("the coach portal", () => {
  it.each<[string, Partial<ArticleSubmission>]>([
    ["In review", {}],
    ["Edit in review", { approvedContent: ARTICLE_CONTENT }],
    ["Needs changes", { reviewStatus: "rejected" }],
    ["Approved", { reviewStatus: "approved", approvedContent: ARTICLE_CONTENT }],
  ])("labels an article as “%s”", async (label, article) => {
    await renderCoach({ article });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it("leads from a rejected application to the profile", async () => {
    await renderCoach({ coach: { reviewStatus: "rejected", isListed: false } });

    await pressButton(/^Your profile needs changes/);

    expect(getCurrentRoute()?.name).toBe("CoachProfile");
  });

  it("says that an approved article waits for the coach's approval", async () => {
    const article = { reviewStatus: "approved", approvedContent: ARTICLE_CONTENT } as const;
    await renderCoach({ coach: { reviewStatus: "pending", isListed: false }, article });

    await openScreen("CoachArticle", { articleId });

    expect(screen.getByText("It goes live once your profile is approved too.")).toBeOnTheScreen();
  });

  it("deletes an article after a confirmation", async () => {
    const backend = await renderCoach({ article: {} });
    await openScreen("CoachArticle", { articleId });

    await pressButton("Delete");
    await pressButton("Delete article");

    expect(backend.mockCall("deleteArticle")).toHaveBeenCalledWith({ articleId });
  });

  it("submits an edited profile", async () => {
    const backend = await renderCoach();
    await openScreen("EditCoachProfile");

    await fireEventAsync.changeText(screen.getByLabelText("Headline"), "Listener");
    await pressButton("Send for review");

    expect(backend.mockCall("submitCoachProfile")).toHaveBeenCalledWith({ ...COACH_DETAILS, headline: "Listener" });
  });
});

describe("ArticleEditorScreen", () => {
  it("formats the selection", async () => {
    await renderCoach();
    await writeArticle();
    const nativeEvent = { selection: { start: 4, end: 7 } };
    await fireEventAsync(screen.getByLabelText("Article"), "selectionChange", { nativeEvent });

    await pressButton("Bold");

    expect(screen.getByLabelText("Article")).toHaveDisplayValue("Ask **one** more question.");
  });

  it("marks an empty title instead of opening the preview", async () => {
    await renderCoach();
    await openScreen("ArticleEditor", { articleId });

    await fireEventAsync.press(screen.getByRole("tab", { name: "Preview" }));

    expect(screen.getByText("Give your article a title.")).toBeOnTheScreen();
  });

  it("keeps a draft that was written offline across a restart", async () => {
    const backend = await renderCoach();
    await setOnline(false);
    await writeArticle();

    await screen.unmountAsync();
    await renderApp(backend);
    await pressButton(/^On listening/);

    expect(screen.getByLabelText("Article")).toHaveDisplayValue("Ask one more question.");
  });

  it("shows the reason for a rejection when an unsent edit is resumed", async () => {
    const backend = await renderCoach({ article: { reviewStatus: "rejected", rejectReason: "Too short." } });
    await openScreen("CoachArticle", { articleId });
    await pressButton("Edit and resend");
    await advanceTime(1000);
    await fireEventAsync.changeText(screen.getByLabelText("Title"), "On listening");
    await screen.unmountAsync();
    await renderApp(backend);

    await pressButton(/Unsent edit/);

    expect(screen.getByText("Too short.")).toBeOnTheScreen();
  });

  it("stores no draft for an editor that was only opened", async () => {
    await renderCoach();
    await openScreen("ArticleEditor", { articleId });

    await pressButton("Back");
    await advanceTime(1000);

    expect(screen.getByText("A blank page")).toBeOnTheScreen();
  });

  it("removes the draft once the article is submitted", async () => {
    const backend = await renderCoach();
    backend.mockCall("submitArticle").mockResolvedValue(undefined);
    await writeArticle();

    await sendArticle();
    await screen.unmountAsync();
    await renderApp(backend);

    expect(screen.getByText("A blank page")).toBeOnTheScreen();
  });

  it("keeps the draft if the submission fails", async () => {
    const backend = await renderCoach();
    backend.mockCall("submitArticle").mockRejectedValue(new ActionError("timeout", "Injected timeout"));
    await writeArticle();

    await sendArticle();
    await pressButton("Back");

    expect(screen.getByText("Draft")).toBeOnTheScreen();
  });

  it("discards a draft after a confirmation", async () => {
    await renderCoach();
    await writeArticle();

    await pressButton("Discard");
    await pressButton("Discard draft");
    await advanceTime(1000);

    expect(screen.getByText("A blank page")).toBeOnTheScreen();
  });
});
