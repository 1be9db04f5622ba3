import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { SearchToolbar } from "@/components/search-toolbar";
import { StackHeader } from "@/components/stack-header";
import { EmptyState } from "@/components/ui/empty-state";
import { useSearchText } from "@/hooks/use-search-text";

import { DebtorRow } from "./debtor-list";
import { useDebtorsQuery } from "./queries";

export function DebtorSearchScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  return (
    <Screen header={<StackHeader title={t("billing.menu.debtors")} />}>
      <SearchToolbar searchLabel={t("billing.searchDebtors")} search={search} />
      <PagedList
        query={useDebtorsQuery(search.term)}
        renderItem={(debtor) => <DebtorRow debtor={debtor} />}
        emptyState={
          <EmptyState
            illustration="search"
            title={t("common.noMatchesTitle")}
            description={t("billing.noDebtorMatches")}
          />
        }
      />
    </Screen>
  );
}
