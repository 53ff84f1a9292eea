import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";
import { guardScreen } from "@/components/CrashGuard";
import { createLazyScreen } from "@/lazy/createLazyScreen";
import { loadAuthForms } from "@/lazy/loaders";
import { ScreenSuspense } from "@/lazy/ScreenSuspense";
import type { AuthParams } from "@/navigation/params";
import { SignInScreen } from "./SignInScreen";

const Stack = createNativeStackNavigator<AuthParams>();

const ForgotPasswordScreen = createLazyScreen(
  async () => (await loadAuthForms()).ForgotPasswordScreen,
);
const ChoosePasswordScreen = createLazyScreen(
  async () => (await loadAuthForms()).ChoosePasswordScreen,
);

export function AuthApp(): ReactElement {
  // Not a route param, which a shared browser would keep in its history.
  const [{ email, mailed }, carry] = useState({ email: "", mailed: false });

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => (
        <ScreenSuspense>{guardScreen(screen)}</ScreenSuspense>
      )}
    >
      <Stack.Screen name="SignIn">
        {({ navigation }) => (
          <SignInScreen
            onLeave={(screen, typed) => {
              carry({ email: typed || email, mailed: false });
              navigation.navigate(screen);
            }}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="ForgotPassword">
        {({ navigation }) => (
          <ForgotPasswordScreen
            email={email}
            onMailed={(typed) => {
              carry({ email: typed, mailed: true });
              navigation.replace("ChoosePassword");
            }}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="ChoosePassword">
        {({ navigation }) => (
          <ChoosePasswordScreen
            email={email}
            mailed={mailed}
            onNewCode={(typed) => {
              carry({ email: typed, mailed: false });
              navigation.replace("ForgotPassword");
            }}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
