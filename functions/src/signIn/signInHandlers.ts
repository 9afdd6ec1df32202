import type { signInActions } from "../../../domain/actions/signInActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { acceptTerms } from "./acceptTerms";
import { setBirthDate } from "./setBirthDate";

export const signInHandlers: ActionHandlers<keyof typeof signInActions> = { acceptTerms, setBirthDate };
