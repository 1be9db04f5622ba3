import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps) {
  return <View className={`gap-3 rounded-card bg-surface p-4 ${className}`} {...props} />;
}

export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

/** One card of rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View className="rounded-card bg-surface">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
