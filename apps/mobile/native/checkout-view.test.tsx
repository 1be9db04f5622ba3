import "@/lib/i18n";

import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import type { WebViewProps } from "react-native-webview";
import type { ShouldStartLoadRequest } from "react-native-webview/lib/WebViewTypes";

import { useToastStore } from "@/stores/toast-store";

import { CheckoutView } from "./checkout-view";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const RETURN_URL = "https://gate.example.com/payment-gateway/return/1";

function renderCheckout(): jest.Mock {
  const onReturn = jest.fn();
  jest.mocked(openURL).mockResolvedValue(true);
  render(<CheckoutView url="https://pay.example.com" returnUrl={RETURN_URL} onReturn={onReturn} />);
  return onReturn;
}

function getWebViewProps(): Required<WebViewProps> {
  return screen.root.props as Required<WebViewProps>;
}

function requestNavigation(url: string): boolean {
  return getWebViewProps().onShouldStartLoadWithRequest({ url } as ShouldStartLoadRequest);
}

test("reports the return address instead of loading it", () => {
  const onReturn = renderCheckout();

  const isLoaded = requestNavigation(`${RETURN_URL}?status=success`);

  expect(isLoaded).toBe(false);
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test.each([
  [RETURN_URL, 1],
  ["https://bank.example.com/3ds", 0],
])("when a form posts to %s it reports %i returns", (url, expectedCount) => {
  const onReturn = renderCheckout();

  fireEvent(screen.root, "loadStart", { nativeEvent: { url } });

  expect(onReturn).toHaveBeenCalledTimes(expectedCount);
});

test("reports one return when Android loads the return address despite the refusal", () => {
  const onReturn = renderCheckout();
  requestNavigation(RETURN_URL);

  fireEvent(screen.root, "loadStart", { nativeEvent: { url: RETURN_URL } });

  expect(onReturn).toHaveBeenCalledTimes(1);
});

test.each(["https://bank.example.com/3ds", "about:blank"])("loads %s in the view", (url) => {
  renderCheckout();

  expect(requestNavigation(url)).toBe(true);
});

test.each([
  ["bankapp://pay?id=1", "bankapp://pay?id=1"],
  ["intent://pay?id=1#Intent;package=com.example;scheme=bankapp;end", "bankapp://pay?id=1"],
])("opens %s in a banking app and keeps the checkout open", (url, expected) => {
  const onReturn = renderCheckout();

  requestNavigation(url);

  expect(openURL).toHaveBeenLastCalledWith(expected);
  expect(onReturn).not.toHaveBeenCalled();
});

test("reports a banking app that is not installed", async () => {
  renderCheckout();
  jest.mocked(openURL).mockRejectedValue(new Error("no handler"));

  requestNavigation("bankapp://pay");

  await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/open that app/));
});

test("keeps no cookies between checkouts", () => {
  renderCheckout();

  expect(screen.root).toHaveProp("incognito", true);
});

test("offers Retry when the page fails to load", () => {
  renderCheckout();

  render(getWebViewProps().renderError(undefined, -2, "offline"));

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test.each(["contentProcessDidTerminate", "renderProcessGone"])("remounts after %s", (eventName) => {
  renderCheckout();
  const firstView = screen.root;

  fireEvent(firstView, eventName);

  expect(screen.root === firstView).toBe(false);
});
