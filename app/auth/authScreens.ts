import type { ScreenTable } from "../navigation/routes";
import { SignInScreen } from "./SignInScreen";
import { VerifyCodeScreen } from "./VerifyCodeScreen";
import { WelcomeScreen } from "./WelcomeScreen";

export const signInScreens: ScreenTable = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
};
