import { createPortrait } from "@/dev/seed/createPortrait";

import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";

/** Uploads a drawn portrait and returns the photo id. Each photo of one member needs a different `portraitIndex`. */
export async function addProfilePhoto(server: TestServer, userId: string, portraitIndex = 0): Promise<string> {
  const photoBase64 = (await createPortrait(portraitIndex)).toString("base64");
  const { photoId } = await runAction(server, userId, "uploadProfilePhoto", { photoBase64 });
  return photoId;
}
