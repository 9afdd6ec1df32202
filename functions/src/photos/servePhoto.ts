import type { IncomingMessage, ServerResponse } from "node:http";

import { object, string } from "yup";

import { ActionError, type ErrorReason } from "../../../domain/ActionError";
import { idSchema } from "../../../domain/actions/actionDefinition";
import { PHOTO_KINDS, type PhotoLocator } from "../../../domain/models/photoKind";
import type { ServerContext } from "../core/context";
import { logError } from "../core/logError";
import { parseInput } from "../core/parseInput";
import { canViewPhoto, type Viewer } from "./canViewPhoto";
import { getPhotoPath } from "./getPhotoPath";

// A new cover gets a new id, so a cached one never goes stale.
const COVER_CACHE_CONTROL = "private, max-age=604800, immutable";

const STATUS_CODES: Partial<Record<ErrorReason, number>> = {
  invalidInput: 400,
  unauthenticated: 401,
  accountInactive: 403,
  permissionDenied: 403,
  notFound: 404,
};

const locatorSchema = object({ kind: string().required().oneOf(PHOTO_KINDS), parentId: idSchema, photoId: idSchema });

function parseLocator(request: IncomingMessage): PhotoLocator {
  const queryString = request.url?.split("?")[1];
  return parseInput(locatorSchema, Object.fromEntries(new URLSearchParams(queryString)));
}

async function authenticateViewer(context: ServerContext, request: IncomingMessage): Promise<Viewer> {
  const idToken = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  if (idToken === undefined) {
    throw new ActionError("unauthenticated", "The Authorization header has no Bearer token");
  }
  const claims = await context.auth.verifyIdToken(idToken).catch((error: unknown) => {
    throw new ActionError("unauthenticated", `ID token verification failed: ${String(error)}`);
  });

  const user = (await context.getCollection("users").doc(claims.uid).get()).data();
  if (user?.status !== "active") {
    throw new ActionError("accountInactive", `Account status=${String(user?.status)} is not allowed`);
  }
  return { userId: user.id, isReviewer: user.role === "reviewer" && claims.role === "reviewer" };
}

async function readPhoto(context: ServerContext, viewer: Viewer, locator: PhotoLocator): Promise<Buffer> {
  const path = getPhotoPath(locator);
  if (!(await canViewPhoto(context, viewer, locator))) {
    throw new ActionError("permissionDenied", `userId=${viewer.userId} may not read path=${path}`);
  }
  const content = await context.blobStore.readFile(path);
  if (content === null) {
    throw new ActionError("notFound", `No file at path=${path}`);
  }
  return content;
}

/** Handles `getPhoto?kind&parentId&photoId`. Every request is authorized anew, since access can end at any time. */
export async function servePhoto(
  context: ServerContext,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    const viewer = await authenticateViewer(context, request);
    const locator = parseLocator(request);
    const content = await readPhoto(context, viewer, locator);
    const cacheControl = locator.kind === "venueCover" ? COVER_CACHE_CONTROL : "no-store";
    response.writeHead(200, { "Content-Type": "image/jpeg", "Cache-Control": cacheControl }).end(content);
  } catch (error) {
    const statusCode = error instanceof ActionError ? STATUS_CODES[error.reason] : undefined;
    if (statusCode === undefined) {
      logError("getPhoto", error);
    }
    response.writeHead(statusCode ?? 500, { "Cache-Control": "no-store" }).end();
  }
}
