import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { UserResponse } from "@/lib/api/types";
import { formatUserRole } from "@/lib/user-format";

import { Avatar } from "./ui/avatar";
import { Card } from "./ui/card";
import { Text } from "./ui/text";

export function ProfileCard({ user, children }: PropsWithChildren<{ user: UserResponse }>) {
  return (
    <Card className="flex-row items-center">
      <Avatar name={user.name} tone="accent" size={64} />
      <View className="flex-1">
        <Text variant="heading">{user.name}</Text>
        <Text variant="secondary">{formatUserRole(user)}</Text>
      </View>
      {children}
    </Card>
  );
}
