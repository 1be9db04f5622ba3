import { useWindowDimensions } from "react-native";

const COMPACT_SCREEN_HEIGHT = 760;

export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
}
