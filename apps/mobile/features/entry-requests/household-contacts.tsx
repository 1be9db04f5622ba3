import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-body";
import { Avatar } from "@/components/ui/avatar";
import { RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { usePhoneCall } from "@/hooks/use-phone-call";
import { formatIdentifier } from "@/lib/phone";

import { useContactsQuery } from "./queries";

export function HouseholdContacts({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const contactsQuery = useContactsQuery(requestId);
  const callPhone = usePhoneCall();
  return (
    <QueryContent query={contactsQuery} skeleton={<RowsSkeleton rowCount={2} />}>
      {({ items }) => (
        <>
          <RowGroup>
            {items.map(({ id, name, phone }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={formatIdentifier(phone)}
                trailing={
                  <IconButton
                    icon="call"
                    variant="accent"
                    label={t("entryRequests.call", { name })}
                    onPress={() => callPhone(phone)}
                  />
                }
              />
            ))}
          </RowGroup>
          <Text variant="secondary">
            {t(items.length > 0 ? "entryRequests.callHint" : "entryRequests.noContacts")}
          </Text>
        </>
      )}
    </QueryContent>
  );
}
