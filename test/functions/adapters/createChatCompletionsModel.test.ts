import type { IncomingMessage, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";

import { logger } from "firebase-functions";

import { createChatCompletionsModel } from "@/functions/src/adapters/createChatCompletionsModel";
import type { ModelRequest } from "@/functions/src/adapters/LanguageModel";
import { draftOpeners } from "@/test/factories/companion";
import { createConfirmedDate } from "@/test/factories/dates";
import { getDocument } from "@/test/support/documents";
import { setUpHttpServer } from "@/test/support/setUpHttpServer";
import { setUpTestServer } from "@/test/support/setUpTestServer";

type Responder = (response: ServerResponse) => void;

const SHORT_TIMEOUT_MS = 500;
const JSON_HEADERS = { "content-type": "application/json" };
const SETTINGS = { apiKey: "test-key", modelNames: { standard: "small-model", advanced: "large-model" } };
const REQUEST: ModelRequest = { task: "chat", modelTier: "standard", messages: [{ role: "user", content: "Hello" }] };

const server = setUpTestServer();
const handleRequest = jest.fn();
const endpoint = setUpHttpServer(handleRequest);

function buildCompletionResponder(content: string | null): Responder {
  return (response) =>
    response.writeHead(200, JSON_HEADERS).end(JSON.stringify({ choices: [{ message: { content } }] }));
}

/** Returns a model whose loopback endpoint answers with `sendResponse`, and the requests that the endpoint receives. */
function createLoopbackModel(sendResponse: Responder, timeoutMs?: number) {
  const receivedRequests: unknown[] = [];
  handleRequest.mockImplementation(async (request: IncomingMessage, response: ServerResponse) => {
    receivedRequests.push({
      url: request.url,
      authorization: request.headers.authorization,
      body: await json(request),
    });
    sendResponse(response);
  });
  const baseUrl = `${endpoint.getBaseUrl()}/v1`;
  return { languageModel: createChatCompletionsModel({ ...SETTINGS, baseUrl, timeoutMs }), receivedRequests };
}

beforeEach(() => {
  jest.spyOn(logger, "error").mockReturnValue();
});

describe("createChatCompletionsModel", () => {
  it("returns the text of the completion", async () => {
    const { languageModel } = createLoopbackModel(buildCompletionResponder("Good evening."));

    expect(await languageModel.generateText(REQUEST)).toBe("Good evening.");
  });

  it.each([
    ["standard", "small-model"],
    ["advanced", "large-model"],
  ] as const)("sends the key, the messages and the name of the %s model", async (modelTier, model) => {
    const { languageModel, receivedRequests } = createLoopbackModel(buildCompletionResponder("Good evening."));

    await languageModel.generateText({ ...REQUEST, modelTier });

    expect(receivedRequests).toEqual([
      { url: "/v1/chat/completions", authorization: "Bearer test-key", body: { model, messages: REQUEST.messages } },
    ]);
  });

  it("does not retry a failed request", async () => {
    const { languageModel, receivedRequests } = createLoopbackModel((response) => response.writeHead(500).end());

    await expect(languageModel.generateText(REQUEST)).rejects.toMatchObject({ status: 500 });

    expect(receivedRequests).toHaveLength(1);
  });

  it("sends no request without a baseUrl", async () => {
    const fetchMock = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Unexpected request"));

    const result = createChatCompletionsModel({ ...SETTINGS, baseUrl: "" }).generateText(REQUEST);

    await expect(result).rejects.toThrow("baseUrl");
    expect(fetchMock).not.toHaveBeenCalled();
    fetchMock.mockRestore();
  });

  it.each<[string, Responder]>([
    ["sends no headers before the timeout", () => undefined],
    ["sends only part of the body before the timeout", (response) => response.writeHead(200, JSON_HEADERS).write("{")],
    ["answers 429", (response) => response.writeHead(429, JSON_HEADERS).end('{"error": {"message": "Slow down"}}')],
    ["answers 500", (response) => response.writeHead(500).end()],
    ["answers with malformed JSON", (response) => response.writeHead(200, JSON_HEADERS).end('{"choices": [')],
    ["answers with an empty body", (response) => response.writeHead(200, JSON_HEADERS).end()],
    ["answers with null content", buildCompletionResponder(null)],
    ["closes the connection", (response) => response.destroy()],
  ])("gives modelUnavailable and counts no use when the endpoint %s", async (_, sendResponse) => {
    const { senderId, dateId } = await createConfirmedDate(server);
    const { languageModel } = createLoopbackModel(sendResponse, SHORT_TIMEOUT_MS);

    const result = draftOpeners({ ...server, languageModel }, senderId, dateId);

    await expect(result).rejects.toMatchObject({ reason: "modelUnavailable" });
    expect(await getDocument(server, "usage", senderId)).toMatchObject({ openers: null, openerReservations: [] });
  });
});
