import { Stack } from "expo-router";

import { CurrentUserProvider } from "./current-user-provider";

const FORM_ROUTE_PATTERN = /(^|\/)(new|edit)$/;

/**
 * A route named `new` or `edit` is a form and slides up as a modal. It is not a native modal,
 * because iOS cannot present one while a sheet is closing.
 */
export function getRouteAnimation(routeName: string): "fade" | "slide_from_bottom" | "default" {
  if (routeName === "(tabs)") return "fade";
  return FORM_ROUTE_PATTERN.test(routeName) ? "slide_from_bottom" : "default";
}

/** The stack of a route group. */
export function SignedInStack() {
  return (
    <CurrentUserProvider>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: getRouteAnimation(route.name),
        })}
      />
    </CurrentUserProvider>
  );
}
