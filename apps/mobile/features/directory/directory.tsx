import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchToolbar } from "@/components/search-toolbar";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { useUpdateProfileMutation } from "@/features/settings/queries";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSearchText } from "@/hooks/use-search-text";
import type { PublicProfileResponse } from "@/lib/api/types";

import { useDirectoryQuery } from "./queries";

function DirectoryRow({ resident }: { resident: PublicProfileResponse }) {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === resident.id;
  return (
    <ListRow
      leading={<Avatar name={resident.name} tone={isCurrentUser ? "accent" : "info"} />}
      title={resident.name}
      subtitle={resident.unitLabel}
      trailing={
        isCurrentUser ? (
          <StatusPill label={t("directory.you")} tone="neutral" />
        ) : (
          <IconButton
            icon="chat-bubble-outline"
            label={t("conversations.messagePerson", { name: resident.name })}
            onPress={() => router.push(`/conversations/with/${resident.id}`)}
          />
        )
      }
    />
  );
}

function HiddenProfileBanner() {
  const { t } = useTranslation();
  const profileMutation = useUpdateProfileMutation();
  return (
    <Banner
      tone="info"
      icon="visibility-off"
      message={t("directory.hidden")}
      actionLabel={t("directory.showMe")}
      onAction={() => profileMutation.mutate({ directoryVisible: true })}
    />
  );
}

export function Directory() {
  const { t } = useTranslation();
  const { directoryVisible } = useCurrentUser();
  const search = useSearchText();
  return (
    <>
      <SearchToolbar searchLabel={t("directory.search")} search={search} />
      <PagedList
        query={useDirectoryQuery(search.term)}
        header={!directoryVisible && <HiddenProfileBanner />}
        renderItem={(resident) => <DirectoryRow resident={resident} />}
        emptyState={
          search.term ? (
            <NoMatchesState onClear={() => search.setText("")} />
          ) : (
            <EmptyState
              illustration="estate"
              title={t("directory.emptyTitle")}
              description={t("directory.emptyDescription")}
            />
          )
        }
      />
    </>
  );
}
