import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import bold from "@/assets/fonts/NunitoSans-Bold.ttf";
import extraBold from "@/assets/fonts/NunitoSans-ExtraBold.ttf";
import regular from "@/assets/fonts/NunitoSans-Regular.ttf";
import semiBold from "@/assets/fonts/NunitoSans-SemiBold.ttf";

export const FONTS = {
  ...MaterialIcons.font,
  "NunitoSans-Regular": regular,
  "NunitoSans-SemiBold": semiBold,
  "NunitoSans-Bold": bold,
  "NunitoSans-ExtraBold": extraBold,
};
