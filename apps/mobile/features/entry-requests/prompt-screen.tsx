import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NameText } from "@/components/name-text";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button } from "@/components/ui/button";
import { Illustration } from "@/components/ui/illustration";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsCompactScreen } from "@/features/gate/use-is-compact-screen";
import { PhotoViewer } from "@/features/photos/photo-viewer";
import { StoredPhoto } from "@/features/photos/stored-photo";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useNow } from "@/hooks/use-now";
import { usePhoneCall } from "@/hooks/use-phone-call";
import type { EntryRequestResponse } from "@/lib/api/types";
import { formatCountdown } from "@/lib/estate-time";
import { closeScreen } from "@/lib/navigation";

import { AnswerButtons } from "./answer-buttons";
import { CountdownRing } from "./countdown-ring";
import { OutcomeCard } from "./outcome-card";
import { useRequestQuery } from "./queries";
import { RequestDetails } from "./request-details";
import { COUNTDOWN_INTERVAL_MS, getOutcome, getRemainingMs, isPending } from "./request-state";

interface PromptProps {
  request: EntryRequestResponse;
  now: number;
}

function VisitorPhoto({ photoId }: { photoId: string }) {
  const { t } = useTranslation();
  const viewer = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={t("entryRequests.enlargePhoto")}
        onPress={viewer.open}
        containerStyle={{ width: "100%", height: "100%" }}
        className="flex-1"
      >
        <StoredPhoto photoId={photoId} size="thumbnail" />
      </Touchable>
      {viewer.isOpen && (
        <PhotoViewer
          title={t("entryRequests.photoTitle")}
          photoId={photoId}
          onClose={viewer.close}
        />
      )}
    </>
  );
}

function PromptBody({ request, now }: PromptProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactScreen() || isLargeText;
  const outcome = getOutcome(request, now);
  const name = request.answeredBy === user.id ? t("entryRequests.you") : request.answeredByName;
  return (
    <>
      <View className="items-center py-1">
        <CountdownRing request={request} now={now} size={isCompact ? "medium" : "large"}>
          {request.photoId ? (
            <VisitorPhoto photoId={request.photoId} />
          ) : (
            <Illustration name={request.visitorKind} size={isCompact ? 64 : 96} />
          )}
        </CountdownRing>
      </View>
      <View className="items-center gap-1 pb-2">
        {outcome === "pending" && (
          <Text variant="rowTitle" color="accent-text" role="timer" className="text-center">
            {t("entryRequests.timeLeftToAnswer", {
              time: formatCountdown(getRemainingMs(request, now)),
            })}
          </Text>
        )}
        <NameText name={request.visitorName} variant="display" className="max-w-full text-center" />
        <Text className="text-center">
          {t(outcome === "pending" ? "entryRequests.wantsToVisit" : "entryRequests.askedToVisit", {
            unit: request.unitLabel,
          })}
        </Text>
      </View>
      {outcome !== "pending" && (
        <OutcomeCard
          outcome={outcome}
          description={t(`entryRequests.outcomeDescriptions.${outcome}`, { name })}
        />
      )}
      <RequestDetails request={request} />
    </>
  );
}

function PromptActions({ request, now }: PromptProps) {
  const { t } = useTranslation();
  const { role, estate } = useCurrentUser();
  const { gatePhone } = estate;
  const callPhone = usePhoneCall();
  if (role !== "resident") return null;
  if (isPending(request, now))
    return <AnswerButtons key={request.id} request={request} layout="prompt" />;
  return (
    <>
      {gatePhone ? (
        <Button
          label={t("entryRequests.callGate")}
          icon="call"
          variant="link"
          onPress={() => callPhone(gatePhone)}
        />
      ) : null}
      <Button label={t("common.done")} variant="secondary" onPress={closeScreen} />
    </>
  );
}

export function PromptScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const requestQuery = useRequestQuery(requestId);
  return (
    <Screen
      header={<StackHeader title={t("entryRequests.promptTitle")} navigation="close" />}
      footer={requestQuery.data && <PromptActions request={requestQuery.data} now={now} />}
    >
      <QueryBody query={requestQuery} skeleton={<CardsSkeleton heights={[300, 160]} />}>
        {(request) => <PromptBody request={request} now={now} />}
      </QueryBody>
    </Screen>
  );
}
