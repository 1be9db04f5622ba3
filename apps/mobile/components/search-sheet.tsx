import { View } from "react-native";

import type { SearchText } from "@/hooks/use-search-text";

import { Toolbar } from "./screen";
import { SearchField } from "./ui/search-field";
import { SheetFrame, type SheetProps } from "./ui/sheet";

interface SearchSheetProps extends SheetProps {
  searchLabel: string;
  search: SearchText;
}

/** A tall sheet for picking from a list. Its child is a `PagedList`. */
export function SearchSheet({ searchLabel, search, children, ...props }: SearchSheetProps) {
  return (
    <SheetFrame {...props}>
      <Toolbar>
        <SearchField label={searchLabel} search={search} />
      </Toolbar>
      <View className="h-[520px] shrink">{children}</View>
    </SheetFrame>
  );
}
