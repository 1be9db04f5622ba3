import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchToolbar } from "@/components/search-toolbar";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { RosterImportRow } from "@/features/roster/roster-import-row";
import { useSearchText } from "@/hooks/use-search-text";

import { useUsersQuery } from "./queries";
import { UserRow } from "./user-row";

export function UserList({ group }: { group: "residents" | "staff" }) {
  const { t } = useTranslation();
  const search = useSearchText();
  const isStaff = group === "staff";
  const usersQuery = useUsersQuery({ isStaff, search: search.term });
  const defaultRole = isStaff ? "guard" : "resident";
  const openUserForm = () => router.push(`/users/new?role=${defaultRole}`);
  return (
    <>
      <SearchToolbar
        searchLabel={t(`people.search.${group}`)}
        search={search}
        addLabel={t(`people.addTitles.${defaultRole}`)}
        onAdd={openUserForm}
      />
      <PagedList
        query={usersQuery}
        header={!isStaff && search.term === "" && <RosterImportRow />}
        renderItem={(user) => <UserRow user={user} />}
        emptyState={
          search.term ? (
            <NoMatchesState onClear={() => search.setText("")} />
          ) : (
            <EmptyState
              illustration={isStaff ? "shield" : "estate"}
              title={t(`people.emptyTitles.${group}`)}
              description={t(`people.emptyDescriptions.${group}`)}
              actionLabel={t(`people.submitLabels.${defaultRole}`)}
              onAction={openUserForm}
            />
          )
        }
      />
    </>
  );
}
