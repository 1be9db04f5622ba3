import { captureScreen, selectSeedUser } from "../support/screenshots";

captureScreen({ name: "resident/inbox", getUser: selectSeedUser("ada"), path: "/notifications" });
captureScreen({
  name: "resident/inbox-push-denied",
  getUser: selectSeedUser("ada"),
  path: "/notifications",
  interact: async (page) => {
    await page.evaluate("localStorage.setItem('push-permission', 'denied')");
    await page.reload();
    await page.getByText("Turn on").waitFor();
  },
  states: ["filled"],
});
