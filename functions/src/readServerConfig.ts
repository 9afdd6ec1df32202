import { type InferType, number, object, string, type ValidationError } from "yup";

/** The settings that are stored in Secret Manager. The others come from `functions/.env`. */
export const SECRET_NAMES = ["HASH_SECRET", "SMTP_PASSWORD", "MODEL_API_KEY"];

const serverConfigSchema = object({
  HASH_SECRET: string().required().min(32),
  SMTP_HOST: string().required(),
  SMTP_PORT: number().required().integer().positive(),
  SMTP_USER: string().required(),
  SMTP_PASSWORD: string().required(),
  MAIL_FROM: string().required(),
  SMS_ADDRESS_TEMPLATE: string()
    .matches(/\{phone\}.*@/, { message: "${path} must be an address that contains {phone}", excludeEmptyString: true })
    .default(""),
  MODEL_BASE_URL: string()
    .required()
    .matches(/^https:\/\//, "${path} must be an https URL"),
  MODEL_API_KEY: string().required(),
  MODEL_STANDARD_NAME: string().required(),
  MODEL_ADVANCED_NAME: string().required(),
  PHOTO_BUCKET: string().required(),
});

export type ServerConfig = InferType<typeof serverConfigSchema>;

/** Throws an error that names each missing or invalid setting. */
export function readServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const settings = Object.fromEntries(Object.keys(serverConfigSchema.fields).map((name) => [name, environment[name]]));
  try {
    return serverConfigSchema.validateSync(settings, { abortEarly: false });
  } catch (error) {
    // A yup error holds every value that it validated, the secrets included, so only its messages are passed on.
    throw new Error(`Invalid server configuration: ${(error as ValidationError).errors.join("; ")}`);
  }
}
