import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import type { UserResponse } from "@/lib/api/types";

import { useUserQuery } from "./queries";

interface UserFormLoaderProps {
  title: string;
  children: (user: UserResponse) => ReactNode;
}

/** Mounts a form once the user in the route has loaded. */
export function UserFormLoader({ title, children }: UserFormLoaderProps) {
  const userQuery = useUserQuery(useLocalSearchParams<{ userId: string }>().userId);
  if (userQuery.data) return children(userQuery.data);
  return (
    <Screen header={<StackHeader title={title} navigation="close" />}>
      <QueryBody query={userQuery}>{() => null}</QueryBody>
    </Screen>
  );
}
