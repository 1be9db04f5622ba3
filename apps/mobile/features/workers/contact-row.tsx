import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { usePhoneCall } from "@/hooks/use-phone-call";

const CONTENT_CLASSES = "flex-row items-center gap-3 py-3.5";

interface ContactRowProps {
  name: string;
  subtitle: string;
  phone: string | null;
  hasVerifiedBadge?: boolean;
  onPress?: () => void;
}

/** A person with a call button. */
export function ContactRow({ name, subtitle, phone, hasVerifiedBadge, onPress }: ContactRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const callPhone = usePhoneCall();
  const content = (
    <>
      {!isLargeText && <Avatar name={name} />}
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="secondary" className="shrink">
            {subtitle}
          </Text>
          {hasVerifiedBadge && (
            <View accessible role="img" aria-label={t("workers.verified")}>
              <Icon name="verified" size={16} color="success" />
            </View>
          )}
        </View>
      </View>
    </>
  );

  return (
    <View className="flex-row items-center gap-2 px-4">
      {onPress ? (
        <Touchable containerStyle={{ flex: 1 }} className={CONTENT_CLASSES} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View className={`flex-1 ${CONTENT_CLASSES}`}>{content}</View>
      )}
      {phone ? (
        <IconButton
          icon="call"
          variant="success"
          label={t("workers.call", { name })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </View>
  );
}
