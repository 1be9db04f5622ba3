import { fireEvent, render, screen } from "@testing-library/react-native";

import { CodeInput } from "./code-input";

function hasOutlinedBox(): boolean {
  return screen.root.findAll((node) => /border-accent/.test(node.props.className)).length > 0;
}

beforeEach(() => {
  render(<CodeInput label="Code" code="00" onChange={jest.fn()} />);
});

test("outlines no box without focus", () => {
  expect(hasOutlinedBox()).toBe(false);
});

test("outlines a box while it has focus", () => {
  fireEvent(screen.getByLabelText("Code"), "focus");

  expect(hasOutlinedBox()).toBe(true);
});
