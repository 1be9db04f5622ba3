import { mergeSections } from "./merge-sections";

const visitors = { id: "visitors", title: "Visitors", body: "Send a pass." };
const parking = { id: "parking", title: "Parking", body: "Use the bays." };
const noise = { id: "noise", title: "Noise", body: "Quiet from 22:00." };
const localEdit = { ...visitors, body: "Send a pass a day ahead." };
const remoteEdit = { ...visitors, body: "Meet guests at the gate." };
const base = [visitors, parking];

test.each([
  ["keeps a local edit", [localEdit, parking], base, [localEdit, parking]],
  ["takes a remote edit", base, [remoteEdit, parking], [remoteEdit, parking]],
  ["keeps one of two equal edits", [localEdit], [localEdit], [localEdit]],
  [
    "keeps a local addition at its index",
    [visitors, noise, parking],
    base,
    [visitors, noise, parking],
  ],
  ["takes a remote addition", base, [...base, noise], [...base, noise]],
  ["keeps a local deletion", [parking], base, [parking]],
  ["takes a remote deletion", base, [parking], [parking]],
  ["prefers a local edit to a deletion", [localEdit, parking], [parking], [localEdit, parking]],
  ["prefers a remote edit to a deletion", [parking], [remoteEdit, parking], [remoteEdit, parking]],
  ["keeps a local order", [parking, visitors], [remoteEdit, parking], [parking, remoteEdit]],
  ["takes a remote order", [localEdit, parking], [parking, visitors], [parking, localEdit]],
])("%s", (_name, local, remote, expected) => {
  expect(mergeSections({ base, local, remote })).toEqual(expected);
});

test("keeps both of two different edits", () => {
  const sections = mergeSections({ base, local: [localEdit], remote: [remoteEdit] });

  expect(sections).toMatchObject([
    localEdit,
    { title: "Visitors (other manager's version)", body: "Meet guests at the gate." },
  ]);
});
