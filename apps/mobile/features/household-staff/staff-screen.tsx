import { useLocalSearchParams } from "expo-router";
import { type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { ConfirmButton } from "@/components/confirm-button";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { GateCredentials, Ticket, TicketNotice } from "@/components/ticket";
import { DetailRow } from "@/components/ui/detail-row";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { ShareTicketButton } from "@/features/invites/share-ticket-button";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { HouseholdStaffResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useHouseholdStaffQuery, useRevokeStaffMutation } from "./queries";
import { StaffDetails } from "./staff-details";
import { formatHours, formatWeekdays, OCCUPATION_ILLUSTRATIONS } from "./staff-format";
import { StaffStatusPill } from "./staff-status-pill";

interface StaffTicketProps {
  staff: HouseholdStaffResponse;
  ticketRef: RefObject<View | null>;
}

function StaffTicket({ staff, ticketRef }: StaffTicketProps) {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const { status, code, qrToken } = staff;
  return (
    <Ticket
      ref={ticketRef}
      caption={joinDetails(estate.name, t(`householdStaff.occupations.${staff.occupation}`))}
      title={staff.name}
      illustration={OCCUPATION_ILLUSTRATIONS[staff.occupation]}
      details={
        <>
          <DetailRow label={t("common.status")} value={<StaffStatusPill status={status} />} />
          <StaffDetails staff={staff} />
        </>
      }
    >
      {code !== null && qrToken !== null && <GateCredentials qrToken={qrToken} code={code} />}
      {status !== "approved" && (
        <TicketNotice
          illustration={status === "pending" ? "hourglass" : "ticket"}
          message={t(`householdStaff.explanations.${status}`, { reason: staff.rejectionReason })}
        />
      )}
    </Ticket>
  );
}

function StaffActions({ staff, ticketRef }: StaffTicketProps) {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const revokeMutation = useRevokeStaffMutation(staff.id);
  const message = t("householdStaff.shareMessage", {
    estate: estate.name,
    code: staff.code,
    days: formatWeekdays(staff.weekdays),
    hours: formatHours(staff),
  });
  return (
    <>
      {staff.qrToken !== null && (
        <ShareTicketButton message={message} qrToken={staff.qrToken} ticketRef={ticketRef} />
      )}
      <ConfirmButton
        label={t("householdStaff.revoke")}
        title={t("householdStaff.revokeTitle")}
        description={t("householdStaff.revokeDescription", { name: staff.name })}
        mutation={revokeMutation}
      />
    </>
  );
}

export function StaffScreen() {
  const { t } = useTranslation();
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  const staffQuery = useHouseholdStaffQuery(staffId);
  const ticketRef = useRef<View>(null);
  const { data } = staffQuery;
  const isLive = data?.status === "pending" || data?.status === "approved";
  return (
    <Screen
      header={<StackHeader title={t("householdStaff.passTitle")} />}
      footer={isLive && <StaffActions staff={data} ticketRef={ticketRef} />}
    >
      <QueryBody query={staffQuery} skeleton={<CardsSkeleton heights={[560]} />}>
        {(staff) => <StaffTicket staff={staff} ticketRef={ticketRef} />}
      </QueryBody>
    </Screen>
  );
}
