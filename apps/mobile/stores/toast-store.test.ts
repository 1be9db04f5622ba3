import { presentToast, useToastStore } from "./toast-store";

test.each([
  ["success", 2999, "Saved"],
  ["success", 3000, undefined],
  ["danger", 9999, "Saved"],
  ["danger", 10_000, undefined],
] as const)("a %s toast after %i ms has the message %p", (tone, elapsedMs, expectedMessage) => {
  presentToast({ tone, message: "Saved" });

  jest.advanceTimersByTime(elapsedMs);

  expect(useToastStore.getState().toast?.message).toBe(expectedMessage);
});

test("keeps a toast when the one that it replaced times out", () => {
  presentToast({ tone: "success", message: "Saved" });
  presentToast({ tone: "danger", message: "Failed" });

  jest.advanceTimersByTime(3000);

  expect(useToastStore.getState().toast?.message).toBe("Failed");
});
