import { getClientIpAddress } from "@/functions/src/signIn/getClientIpAddress";
import { setUpHttpServer } from "@/test/support/setUpHttpServer";

const { getBaseUrl } = setUpHttpServer((request, response) => response.end(getClientIpAddress(request)));

describe("getClientIpAddress", () => {
  it("ignores the X-Forwarded-For entries that precede the proxy's", async () => {
    const response = await fetch(getBaseUrl(), { headers: { "X-Forwarded-For": "198.51.100.1, 203.0.113.7" } });

    expect(await response.text()).toBe("203.0.113.7");
  });

  it("returns the peer's address if the header is absent", async () => {
    const response = await fetch(getBaseUrl());

    expect(await response.text()).toBe("127.0.0.1");
  });
});
