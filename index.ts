import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";
import { createElement } from "react";

import { App } from "@/app/App";
import { phoneAdapters } from "@/app/phoneAdapters";
import type { Adapters } from "@/services/adapters/Adapters";
import { createLocalPush } from "@/services/adapters/createLocalPush";
import { createSentryCrashReporter } from "@/services/adapters/createSentryCrashReporter";
import { secureSessionStorage } from "@/services/adapters/secureSessionStorage";
import { createFirebaseBackend } from "@/services/backend/createFirebaseBackend";
import { initializeFirebase } from "@/services/backend/initializeFirebase";
import { readAppConfig } from "@/services/readAppConfig";

const { sentryDsn, functionsUrl, ...firebaseOptions } = readAppConfig();
const crashReporter = createSentryCrashReporter(sentryDsn);
const persistence = getReactNativePersistence(secureSessionStorage);
const backend = createFirebaseBackend(initializeFirebase(firebaseOptions, functionsUrl, persistence));

const adapters: Adapters = { ...phoneAdapters, backend, billing: null, crashReporter, push: createLocalPush(backend) };

registerRootComponent(() => createElement(App, { adapters }));
