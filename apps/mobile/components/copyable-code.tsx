import { View } from "react-native";

import { useCopyText } from "@/hooks/use-copy-text";
import { formatPasscode } from "@/lib/text-format";

import { IconButton } from "./ui/icon-button";
import { Text } from "./ui/text";

export function CopyableCode({ code, copyLabel }: { code: string; copyLabel: string }) {
  const copyText = useCopyText();
  return (
    <View className="flex-row items-center pl-4">
      <Text variant="display" color="accent-text" className="tracking-[3px]">
        {formatPasscode(code)}
      </Text>
      <IconButton
        icon="content-copy"
        variant="plain"
        label={copyLabel}
        onPress={() => copyText(code)}
      />
    </View>
  );
}
