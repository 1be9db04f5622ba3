import { topicSchema } from "./topic-form";

test.each([
  { name: "a title of 2 after trimming", fields: { title: " ab " }, expected: false },
  { name: "a title of 2 emoji", fields: { title: "🎉🎉" }, expected: false },
  { name: "a title of 3", fields: { title: "abc" }, expected: true },
  { name: "a title of 120 emoji", fields: { title: ` ${"🎉".repeat(120)} ` }, expected: true },
  { name: "a title of 121", fields: { title: "a".repeat(121) }, expected: false },
  { name: "a blank body", fields: { body: " \n " }, expected: false },
  { name: "a body of 1", fields: { body: "a" }, expected: true },
  { name: "a body of 5000 emoji", fields: { body: ` ${"🎉".repeat(5000)} ` }, expected: true },
  { name: "a body of 5001", fields: { body: "a".repeat(5001) }, expected: false },
])("validity of $name is $expected", ({ fields, expected }) => {
  const values = { title: "Lost keys", body: "On a blue ring.", pinned: false, ...fields };

  expect(topicSchema.safeParse(values).success).toBe(expected);
});
