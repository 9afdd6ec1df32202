import { type InferType, object, string } from "yup";

const appConfigSchema = object({
  apiKey: string().required().label("EXPO_PUBLIC_FIREBASE_API_KEY"),
  projectId: string().required().label("EXPO_PUBLIC_FIREBASE_PROJECT_ID"),
  appId: string().required().label("EXPO_PUBLIC_FIREBASE_APP_ID"),
  functionsUrl: string()
    .required()
    .matches(/^https:\/\/.*[^/]$/, "${path} must be an https URL with no trailing slash")
    .label("EXPO_PUBLIC_FUNCTIONS_URL"),
  sentryDsn: string().required().label("EXPO_PUBLIC_SENTRY_DSN"),
});

/** Reads the settings that Expo inlines at build time. Throws an error that names a missing or invalid one. */
export function readAppConfig(): InferType<typeof appConfigSchema> {
  return appConfigSchema.validateSync({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
}
