import { Redirect } from "expo-router";
import { useEffect } from "react";

import { useCheckResultStore } from "./check-result";
import { RejectedResult } from "./rejected-result";
import { ValidResult } from "./valid-result";

export function CheckResultScreen() {
  const checkResult = useCheckResultStore((state) => state.checkResult);

  useEffect(() => () => useCheckResultStore.setState({ checkResult: null }), []);

  if (!checkResult) return <Redirect href="/gate" />;
  if (checkResult.result === "valid" && checkResult.invite) {
    return <ValidResult checkResult={checkResult} invite={checkResult.invite} />;
  }
  return <RejectedResult checkResult={checkResult} />;
}
