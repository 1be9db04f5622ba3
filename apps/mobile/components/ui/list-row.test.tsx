import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { setFontScale } from "@/testing/font-scale";

import { ListRow } from "./list-row";

test.each([
  [1.49, 1],
  [1.5, 0],
])("at font scale %d it shows %i leading pictures", (fontScale, expectedCount) => {
  setFontScale(fontScale);

  render(<ListRow title="Swimming pool" leading={<View testID="picture" />} />);

  expect(screen.queryAllByTestId("picture")).toHaveLength(expectedCount);
});

test.each([
  [1.49, 2],
  [1.5, 4],
])("at font scale %d a title with maxTitleLines=2 has %i lines", (fontScale, expectedCount) => {
  setFontScale(fontScale);

  render(<ListRow title="Kitchen sink leak" maxTitleLines={2} />);

  expect(screen.getByText("Kitchen sink leak")).toHaveProp("numberOfLines", expectedCount);
});
