import { zodResolver } from "@hookform/resolvers/zod";
import { logIn } from "@milkshed/domain/endpoints/auth";

export { ChoosePasswordScreen } from "./ChoosePasswordScreen";
export { ForgotPasswordScreen } from "./ForgotPasswordScreen";

export const signInResolver = zodResolver(
  logIn.body.pick({ email: true, password: true }),
);
