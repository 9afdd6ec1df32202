import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { LOOPBACK_HOST } from "@/dev/emulators";

/** Serves `handleRequest` on a free loopback port for the tests of one file. */
export function setUpHttpServer(handleRequest: RequestListener) {
  const httpServer = createServer(handleRequest);

  beforeAll(() => once(httpServer.listen(0, LOOPBACK_HOST), "listening"));
  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await once(httpServer, "close");
  });

  return { getBaseUrl: () => `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}` };
}
