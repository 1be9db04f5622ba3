import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentUser } from "@/hooks/use-current-user";
import { usePhoneCall } from "@/hooks/use-phone-call";

import { Button, ButtonRow } from "./ui/button";
import { Text } from "./ui/text";

const CONTACTS = [
  { field: "gatePhone", labelKey: "emergencyAlerts.callGate", variant: "primary" },
  { field: "officePhone", labelKey: "emergencyAlerts.callOffice", variant: "secondary" },
] as const;

/** The numbers come from the stored session, so the buttons work offline. */
export function EstateCallButtons() {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const callPhone = usePhoneCall();
  return (
    <View className="gap-2">
      <ButtonRow>
        {CONTACTS.map(({ field, labelKey, variant }) => {
          const phone = estate[field];
          return (
            <Button
              key={field}
              label={t(labelKey)}
              icon="call"
              variant={variant}
              isDisabled={!phone}
              onPress={() => phone && callPhone(phone)}
            />
          );
        })}
      </ButtonRow>
      {CONTACTS.some(({ field }) => !estate[field]) && (
        <Text variant="caption" className="text-center">
          {t("emergencyAlerts.missingPhone")}
        </Text>
      )}
    </View>
  );
}
