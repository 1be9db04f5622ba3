import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchToolbar } from "@/components/search-toolbar";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { Chevron, ListRow } from "@/components/ui/list-row";
import { useSearchText } from "@/hooks/use-search-text";
import { formatUserRole } from "@/lib/user-format";

import { useUsersQuery } from "./queries";
import { UserStatusPill } from "./user-status-pill";

export function UserList({ group }: { group: "residents" | "staff" }) {
  const { t } = useTranslation();
  const search = useSearchText();
  const isStaff = group === "staff";
  const usersQuery = useUsersQuery({ isStaff, search: search.term });
  return (
    <>
      <SearchToolbar
        searchLabel={t(`people.search.${group}`)}
        search={search}
        addLabel={t("people.addGuard")}
        onAdd={isStaff ? () => router.push("/users/new") : undefined}
      />
      <PagedList
        query={usersQuery}
        renderItem={(user) => (
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={formatUserRole(user)}
            trailing={
              user.status === "verified" ? <Chevron /> : <UserStatusPill status={user.status} />
            }
            onPress={() => router.push(`/users/${user.id}`)}
          />
        )}
        emptyState={
          search.term ? (
            <NoMatchesState onClear={() => search.setText("")} />
          ) : (
            <EmptyState
              illustration="estate"
              title={t("people.noResidentsTitle")}
              description={t("people.noResidentsDescription")}
              actionLabel={t("people.seeApplicants")}
              onAction={() => router.setParams({ section: "applicants" })}
            />
          )
        }
      />
    </>
  );
}
