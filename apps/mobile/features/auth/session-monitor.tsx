import { useEffect } from "react";

import { setSessionUser, useSessionStore } from "@/stores/session-store";

import { useProfileQuery, useSessionRenewal } from "./queries";

/** Keeps the session alive and its user current. */
export function SessionMonitor() {
  const isUnverified = useSessionStore(({ user }) => user !== null && user.status !== "verified");
  const { data: user } = useProfileQuery({ shouldPoll: isUnverified });
  useSessionRenewal();

  useEffect(() => {
    if (user) setSessionUser(user);
  }, [user]);

  return null;
}
