import { initializeApp } from "firebase-admin/app";

import { createServerContext } from "@/functions/src/core/context";
import { createFunctions } from "@/functions/src/createFunctions";

import { createDevDependencies } from "../server/createDevDependencies";

const context = createServerContext(initializeApp(), createDevDependencies());

module.exports = createFunctions(() => context);
