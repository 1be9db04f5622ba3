import { Component, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import type { CrashReporter } from "@/lib/device-services";
import { i18n } from "@/lib/i18n";

export class CrashBoundary extends Component<PropsWithChildren<{ crashReporter: CrashReporter }>> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          illustration="barrier"
          title={i18n.t("crash.title")}
          description={i18n.t("crash.description")}
          actionLabel={i18n.t("crash.action")}
          onAction={() => this.setState({ hasCrashed: false })}
        />
      </View>
    );
  }
}
