import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import type { ListSource } from "@/lib/api/paging";
import { buildPage } from "@/testing/factories";

import { PagedList } from "./paged-list";
import { Text } from "./ui/text";

function StatefulHeader() {
  const [label, setLabel] = useState("Closed");
  return <Text onPress={() => setLabel("Open")}>{label}</Text>;
}

function buildList(items: { id: string }[]) {
  const data = { pages: [buildPage(items)], pageParams: [null] };
  return (
    <PagedList
      query={{ data } as ListSource<{ id: string }>}
      header={<StatefulHeader />}
      renderItem={(item) => <Text>{item.id}</Text>}
      emptyState={null}
    />
  );
}

test("keeps the header's state when the first rows arrive", () => {
  render(buildList([]));
  fireEvent.press(screen.getByText("Closed"));

  screen.rerender(buildList([{ id: "row-1" }]));

  expect(screen.getByText("Open")).toBeOnTheScreen();
});
