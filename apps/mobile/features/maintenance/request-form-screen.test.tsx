import { screen } from "@testing-library/react-native";

import { sendPhoto } from "@/features/photos/queries";
import { createFakeDeviceServices } from "@/testing/device-services";
import { buildMaintenanceRequest } from "@/testing/maintenance-factories";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

// Node cannot stream a phone's file URI. `uploads.test.ts` covers the multipart body.
jest.mock("@/features/photos/queries");

async function renderFilledForm(fileNames: string[]): Promise<TestUser> {
  const deviceServices = createFakeDeviceServices();
  const files = fileNames.map((name) => ({ name, uri: `file:///${name}`, type: "image/jpeg" }));
  jest.mocked(deviceServices.photoPicker.choosePhotos).mockResolvedValue(files);
  const user = await renderRoute("/maintenance-requests/new", { role: "resident" }, deviceServices);
  await user.press(screen.getByRole("radio", { name: "Plumbing" }));
  await user.paste(screen.getByLabelText("What's wrong?"), "Kitchen sink leak");
  await user.press(screen.getByRole("button", { name: "Library" }));
  await screen.findByRole("button", { name: "Remove photo 1" });
  return user;
}

async function submitWithFailedSecondUpload(): Promise<TestUser> {
  jest
    .mocked(sendPhoto)
    .mockReset()
    .mockResolvedValueOnce("photo-1")
    .mockRejectedValueOnce(new Error("connection reset"))
    .mockResolvedValueOnce("photo-2");
  const user = await renderFilledForm(["first.jpg", "second.jpg"]);
  await user.press(screen.getByRole("button", { name: "Send report" }));
  await screen.findByText("Couldn't send your report.");
  return user;
}

test.each([
  { field: "category", expected: "Choose the kind of fault." },
  { field: "description", expected: "Describe the fault in a few words." },
])("requires a $field", async ({ expected }) => {
  const user = await renderRoute("/maintenance-requests/new", { role: "resident" });

  await user.press(screen.getByRole("button", { name: "Send report" }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("takes at most three photos", async () => {
  await renderFilledForm(["1.jpg", "2.jpg", "3.jpg", "4.jpg"]);

  expect(screen.getAllByRole("button", { name: /Remove photo/ })).toHaveLength(3);
  expect(screen.queryByRole("button", { name: "Library" })).not.toBeOnTheScreen();
});

test("keeps the text and the photos when the second upload fails", async () => {
  await submitWithFailedSecondUpload();

  expect(screen.getByLabelText("What's wrong?")).toHaveDisplayValue("Kitchen sink leak");
  expect(screen.getAllByRole("button", { name: /Remove photo/ })).toHaveLength(2);
});

test("Retry uploads only the missing photo", async () => {
  const onRequest = mockResponse("post", "/maintenance-requests", buildMaintenanceRequest());
  const user = await submitWithFailedSecondUpload();
  jest.mocked(sendPhoto).mockClear();

  await user.press(screen.getByRole("button", { name: "Retry" }));
  await screen.findByText("Sent to the estate office");

  expect(jest.mocked(sendPhoto).mock.calls.map(([file]) => file.name)).toEqual(["second.jpg"]);
  expect(onRequest).toHaveBeenCalledWith(
    expect.objectContaining({ photoIds: ["photo-1", "photo-2"] }),
  );
});
