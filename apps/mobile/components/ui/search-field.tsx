import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SearchText } from "@/hooks/use-search-text";
import { MAX_SEARCH_LENGTH } from "@/lib/validation";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput } from "./text-input";

interface SearchFieldProps {
  label: string;
  search: SearchText;
  maxLength?: number;
}

export function SearchField({ label, search, maxLength = MAX_SEARCH_LENGTH }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 rounded-full border border-border-strong bg-surface pl-3.5 pr-1">
      <Icon name="search" size={20} color="foreground-muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={search.text}
        onChangeText={search.setText}
        maxLength={maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        // A larger placeholder would be clipped.
        maxFontSizeMultiplier={1.5}
      />
      {search.text !== "" && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("common.clearSearch")}
          onPress={() => search.setText("")}
        />
      )}
    </View>
  );
}
