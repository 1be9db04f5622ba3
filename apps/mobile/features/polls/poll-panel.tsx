import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmButton } from "@/components/confirm-button";
import { QueryContent } from "@/components/query-body";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { PollResponse } from "@/lib/api/types";

import { PollResults } from "./poll-results";
import { ClosingTime } from "./poll-summary";
import { useClosePollMutation, usePollQuery } from "./queries";
import { VoteForm } from "./vote-form";

function ClosePollButton({ topicId }: { topicId: string }) {
  const { t } = useTranslation();
  const closeMutation = useClosePollMutation(topicId);
  return (
    <ConfirmButton
      label={t("polls.close")}
      variant="secondary"
      title={t("polls.closeTitle")}
      description={t("polls.closeDescription")}
      mutation={closeMutation}
    />
  );
}

function PollHeading({ poll, title }: { poll: PollResponse; title: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{t(`polls.voterRules.${poll.voterType}`)}</Text>
        <ClosingTime closesAt={poll.closesAt} isClosed={poll.isClosed} />
      </View>
      <Illustration name="ballot" size={48} />
    </View>
  );
}

function PollContent({ poll }: { poll: PollResponse }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const voteEditor = useDisclosure();
  const { turnout, isClosed } = poll;

  // The server sends no turnout to a resident who has yet to vote in an open poll.
  if (turnout === null || (voteEditor.isOpen && !isClosed)) {
    return (
      <Card>
        <PollHeading poll={poll} title={t(`polls.instructions.${poll.choiceType}`)} />
        <VoteForm poll={poll} onSuccess={voteEditor.close} />
        {voteEditor.isOpen && (
          <Button
            label={t("polls.keepVote")}
            variant="link"
            size="small"
            onPress={voteEditor.close}
          />
        )}
      </Card>
    );
  }
  return (
    <Card>
      <PollHeading poll={poll} title={t(isClosed ? "polls.finalResults" : "polls.resultsSoFar")} />
      <PollResults poll={poll} turnout={turnout} />
      {!isClosed && role === "manager" && <ClosePollButton topicId={poll.topicId} />}
      {!isClosed && role === "resident" && (
        <Button
          label={t("polls.changeVote")}
          variant="secondary"
          size="small"
          onPress={voteEditor.open}
        />
      )}
    </Card>
  );
}

export function PollPanel({ topicId }: { topicId: string }) {
  return (
    <QueryContent query={usePollQuery(topicId)} skeleton={<CardsSkeleton heights={[280]} />}>
      {(poll) => <PollContent poll={poll} />}
    </QueryContent>
  );
}
