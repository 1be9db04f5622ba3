import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/paged-list";
import { SearchSheet } from "@/components/search-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { useSearchText } from "@/hooks/use-search-text";
import type { EstateOption } from "@/lib/api/types";

import { useEstatesQuery } from "./queries";

interface EstatePickerSheetProps {
  onSelect: (estate: EstateOption) => void;
  onClose: () => void;
}

export function EstatePickerSheet({ onSelect, onClose }: EstatePickerSheetProps) {
  const { t } = useTranslation();
  const search = useSearchText();
  const estatesQuery = useEstatesQuery(search.term);
  return (
    <SearchSheet
      title={t("register.chooseEstate")}
      searchLabel={t("register.searchEstates")}
      search={search}
      onClose={onClose}
    >
      <PagedList
        query={estatesQuery}
        renderItem={(estate) => (
          <ListRow
            leading={<Illustration name="estate" />}
            title={estate.name}
            onPress={() => onSelect(estate)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="search"
            title={t("register.noEstateTitle")}
            description={t("register.noEstateDescription")}
          />
        }
      />
    </SearchSheet>
  );
}
