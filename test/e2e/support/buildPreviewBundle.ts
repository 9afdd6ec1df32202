import { type FullConfig, request } from "@playwright/test";

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that Metro's first build does not count against the timeout of a test. */
export default async function buildPreviewBundle({ projects }: FullConfig) {
  const client = await request.newContext({ baseURL: projects[0]?.use.baseURL, timeout: BUILD_TIMEOUT_MS });
  const html = await (await client.get("/", { headers: { Accept: "text/html" } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) {
    throw new Error(`The preview page has no script element: html=${html}`);
  }

  const response = await client.get(bundlePath);
  if (!response.ok()) {
    throw new Error(`Metro failed with status=${response.status()}: ${await response.text()}`);
  }
  await client.dispose();
}
