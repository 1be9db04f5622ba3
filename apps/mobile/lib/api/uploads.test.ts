import type { InternalAxiosRequestConfig } from "axios";

import type * as client from "./generated";
import { buildUploadOptions } from "./uploads";

const NodeFormData = globalThis.FormData;

beforeEach(() => {
  globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
  // axios reads the global when it loads.
  jest.resetModules();
});

afterEach(() => {
  globalThis.FormData = NodeFormData;
});

test("React Native's networking receives the file as a part with its URI", async () => {
  const { uploadPhoto } = jest.requireActual<typeof client>("./generated");
  const file = { uri: "file:///cache/leak.jpg", name: "leak.jpg", type: "image/jpeg" };
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
    config,
    data: { id: "photo-1" },
    headers: {},
    status: 201,
    statusText: "Created",
  }));

  await uploadPhoto({ ...buildUploadOptions(file), adapter });

  expect(adapter.mock.calls[0]?.[0].data.getParts()).toEqual([
    {
      ...file,
      fieldName: "file",
      headers: {
        "content-disposition": expect.stringContaining('name="file"; filename="leak.jpg"'),
        "content-type": "image/jpeg",
      },
    },
  ]);
});
