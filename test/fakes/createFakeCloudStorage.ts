import type { IncomingMessage, ServerResponse } from "node:http";
import { buffer as readBuffer } from "node:stream/consumers";

// Small, so that a listing of a few files needs several pages.
const PAGE_SIZE = 2;

const CRC32C_POLYNOMIAL = 0x82f63b78;

/** The client compares this checksum with its own after an upload. */
function calculateCrc32c(content: Buffer) {
  let crc = ~0;
  for (const byte of content) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc >>> 1) ^ (crc & 1 ? CRC32C_POLYNOMIAL : 0);
    }
  }
  const checksum = Buffer.alloc(4);
  checksum.writeInt32BE(~crc);
  return checksum.toString("base64");
}

/** Returns the JPEG part of a multipart upload. */
async function readUpload(request: IncomingMessage) {
  const body = (await readBuffer(request)).toString("latin1");
  return Buffer.from(/Content-Type: image\/jpeg\r\n\r\n(.*)\r\n--/s.exec(body)?.[1] ?? "", "latin1");
}

function sendJson(response: ServerResponse, statusCode: number, body: object) {
  response.writeHead(statusCode, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

/** The insert, list, get and delete methods of the Cloud Storage JSON API, for one bucket. */
export function createFakeCloudStorage() {
  const objects = new Map<string, Buffer>();

  function listObjects(parameters: URLSearchParams) {
    const names = [...objects.keys()].filter((name) => name.startsWith(parameters.get("prefix") ?? ""));
    const startIndex = Number(parameters.get("pageToken"));
    const endIndex = startIndex + PAGE_SIZE;
    const items = names.slice(startIndex, endIndex).map((name) => ({ name }));
    return { items, nextPageToken: endIndex < names.length ? String(endIndex) : undefined };
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(`http://localhost${request.url}`);
    const name = searchParams.get("name") ?? decodeURIComponent(pathname.split("/o/")[1] ?? "");

    if (request.method === "POST") {
      const content = await readUpload(request);
      objects.set(name, content);
      sendJson(response, 200, { name, crc32c: calculateCrc32c(content) });
    } else if (name === "") {
      sendJson(response, 200, listObjects(searchParams));
    } else if (!objects.has(name)) {
      sendJson(response, 404, { error: { code: 404, message: "No such object" } });
    } else if (request.method === "DELETE") {
      objects.delete(name);
      response.writeHead(204).end();
    } else {
      response.end(objects.get(name));
    }
  }

  return { objects, handleRequest };
}
