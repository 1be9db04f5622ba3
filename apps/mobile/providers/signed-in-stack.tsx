import { Stack } from "expo-router";

import { CurrentUserProvider } from "./current-user-provider";

const FORM_ROUTE_PATTERN = /(^|\/)(new|edit)$/;

/**
 * The stack of a route group. A route named `new` or `edit` is a form and slides up as a modal.
 * It is not a native modal, because iOS cannot present one while a sheet is closing.
 */
export function SignedInStack() {
  return (
    <CurrentUserProvider>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: FORM_ROUTE_PATTERN.test(route.name) ? "slide_from_bottom" : "default",
        })}
      />
    </CurrentUserProvider>
  );
}
