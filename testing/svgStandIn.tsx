import { View } from "react-native";

export default function SvgStandIn() {
  return <View />;
}
