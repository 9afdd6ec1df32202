import { string } from "yup";

import { SECOND_MS } from "./time";

/** The longest edge of an uploaded or stored photo. */
export const MAX_PHOTO_EDGE_PX = 1440;

/** The `timeoutMs` of an action that uploads a photo. */
export const PHOTO_UPLOAD_TIMEOUT_MS = 45 * SECOND_MS;

// 3 MB once decoded.
const MAX_PHOTO_BASE64_LENGTH = 4_000_000;

export const photoBase64Schema = string().required().max(MAX_PHOTO_BASE64_LENGTH);

/** The refusals of `createPhotoVariants`. */
export type PhotoErrorReason = "photoUnreadable" | "photoTooLarge";
