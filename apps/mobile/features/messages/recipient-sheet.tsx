import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchSheet } from "@/components/search-sheet";
import { NoMatchesState } from "@/components/ui/empty-state";
import { Chevron, ListRow } from "@/components/ui/list-row";
import { useSearchText } from "@/hooks/use-search-text";

import { PeerAvatar } from "./peer-avatar";
import { useRecipientsQuery } from "./queries";

/** Lists everyone whom the user may write to, and opens the conversation with the one chosen. */
export function RecipientSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const search = useSearchText();

  function openConversation(peerId: string): void {
    onClose();
    router.push(`/conversations/with/${peerId}`);
  }

  return (
    <SearchSheet
      title={t("conversations.new")}
      searchLabel={t("directory.search")}
      search={search}
      onClose={onClose}
    >
      <PagedList
        query={useRecipientsQuery(search.term)}
        getSectionTitle={({ role }) => t(`conversations.recipientGroups.${role}`)}
        renderItem={(peer) => (
          <ListRow
            leading={<PeerAvatar peer={peer} />}
            title={peer.name}
            subtitle={peer.unitLabel}
            trailing={<Chevron />}
            onPress={() => openConversation(peer.id)}
          />
        )}
        emptyState={<NoMatchesState onClear={() => search.setText("")} />}
      />
    </SearchSheet>
  );
}
