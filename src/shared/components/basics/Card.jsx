import { View } from "react-native";

export default function Card({ className = "", ...rest }) {
  return <View className={`rounded-card border border-line p-gutter ${className}`} {...rest} />;
}
