import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { RefreshControl } from "react-native";

import type { ListSource } from "@/lib/api/paging";
import { buildPage } from "@/testing/factories";
import { mockNetworkError, mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

import { PagedList } from "./paged-list";
import { Text } from "./ui/text";

const queryClient = new QueryClient();

function StatefulHeader() {
  const [label, setLabel] = useState("Closed");
  return <Text onPress={() => setLabel("Open")}>{label}</Text>;
}

function buildList(items: { id: string }[]) {
  const data = { pages: [buildPage(items)], pageParams: [null] };
  return (
    <QueryClientProvider client={queryClient}>
      <PagedList
        query={{ data } as ListSource<{ id: string }>}
        header={<StatefulHeader />}
        renderItem={(item) => <Text>{item.id}</Text>}
        emptyState={null}
      />
    </QueryClientProvider>
  );
}

function mockPayments(outstandingAmountMinor: number): void {
  mockResponse("get", "/charges", buildPage([]));
  mockResponse("get", "/billing/balance", { outstandingAmountMinor, outstandingCount: 1 });
}

test("keeps the header's state when the first rows arrive", () => {
  render(buildList([]));
  fireEvent.press(screen.getByText("Closed"));

  screen.rerender(buildList([{ id: "row-1" }]));

  expect(screen.getByText("Open")).toBeOnTheScreen();
});

test("a pull also refetches the header's query", async () => {
  mockPayments(100_00);
  await renderRoute("/payments", { role: "resident" });
  await screen.findByText("₦100.00");
  mockPayments(250_00);

  fireEvent(screen.UNSAFE_getByType(PagedList).findByType(RefreshControl), "refresh");

  expect(await screen.findByText("₦250.00")).toBeOnTheScreen();
});

test("Retry also refetches the header's query", async () => {
  mockNetworkError("get", "/charges");
  mockNetworkError("get", "/billing/balance");
  const user = await renderRoute("/payments", { role: "resident" });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockPayments(250_00);

  await user.press(retryButton);

  expect(await screen.findByText("₦250.00")).toBeOnTheScreen();
});
