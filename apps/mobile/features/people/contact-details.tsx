import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import type { UserResponse } from "@/lib/api/types";
import { formatIdentifier } from "@/lib/phone";

/** Shows the sign-in identifiers, and marks a contact number that is not one of them. */
export function ContactDetails({ user: { signInIdentifiers, phone } }: { user: UserResponse }) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow
        label={t("people.signsInWith")}
        value={signInIdentifiers.map(formatIdentifier).join("\n") || t("people.noIdentifier")}
      />
      {phone !== null && !signInIdentifiers.includes(phone) && (
        <DetailRow
          label={t("fields.phone")}
          value={
            <>
              <Text variant="rowTitle">{formatIdentifier(phone)}</Text>
              <Text variant="pill" color="warning">
                {t("people.unconfirmed")}
              </Text>
            </>
          }
        />
      )}
    </>
  );
}
