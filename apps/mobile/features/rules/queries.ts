import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { replaceRules } from "@/lib/api/generated";
import { getRulesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { ReplaceRulesRequest, RulesResponse } from "@/lib/api/types";

export function useRulesQuery() {
  useRealtimeInvalidation("rules.changed", ["getRules"]);
  return useQuery(getRulesOptions());
}

/** Reads the date from the profile, which spares a request for the rules' text. */
export function useRulesUpdatedAt(): string | null {
  useRealtimeInvalidation("rules.changed", ["getProfile"]);
  return useCurrentUser().estate.rulesUpdatedAt;
}

export function usePublishRulesMutation(handlers: MutationHandlers<RulesResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: ReplaceRulesRequest) => replaceRules({ body }),
    failureMessage: t("rules.publishFailed"),
    successMessage: t("rules.published"),
    invalidates: ["getRules"],
    ...handlers,
  });
}
