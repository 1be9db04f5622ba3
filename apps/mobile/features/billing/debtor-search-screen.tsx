import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { SearchToolbar } from "@/components/search-toolbar";
import { StackHeader } from "@/components/stack-header";
import { useSearchText } from "@/hooks/use-search-text";

import { DebtorList } from "./debtor-list";

export function DebtorSearchScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  return (
    <Screen header={<StackHeader title={t("billing.menu.debtors")} />}>
      <SearchToolbar searchLabel={t("billing.searchDebtors")} search={search} />
      <DebtorList searchTerm={search.term} />
    </Screen>
  );
}
