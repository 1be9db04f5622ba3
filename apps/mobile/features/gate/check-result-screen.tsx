import { Redirect } from "expo-router";
import { useEffect } from "react";

import { useCheckResultStore } from "./check-result";
import { RejectedResult } from "./rejected-result";
import { UncheckedResult } from "./unchecked-result";
import { ValidResult } from "./valid-result";

export function CheckResultScreen() {
  const checkResult = useCheckResultStore((state) => state.checkResult);

  useEffect(() => () => useCheckResultStore.setState({ checkResult: null }), []);

  if (!checkResult) return <Redirect href="/gate" />;
  if (checkResult.result === "valid" && checkResult.invite) {
    return <ValidResult checkResult={checkResult} invite={checkResult.invite} />;
  }
  if (checkResult.isOffline && !checkResult.invite)
    return <UncheckedResult result={checkResult.result} />;
  return <RejectedResult checkResult={checkResult} />;
}
