import { View } from "react-native";

import type { SearchText } from "@/hooks/use-search-text";

import { IconButton } from "./ui/icon-button";
import { SearchField } from "./ui/search-field";

interface SearchToolbarProps {
  searchLabel: string;
  search: SearchText;
  addLabel?: string;
  onAdd?: () => void;
}

/** A search field above a list, with an optional button that adds to the list. */
export function SearchToolbar({ searchLabel, search, addLabel, onAdd }: SearchToolbarProps) {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3">
      <View className="flex-1">
        <SearchField label={searchLabel} search={search} />
      </View>
      {addLabel && onAdd ? (
        <IconButton icon="add" variant="accent" label={addLabel} onPress={onAdd} />
      ) : null}
    </View>
  );
}
