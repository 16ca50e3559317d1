import { View } from "./elements";

export default function Card({ className = "", ...rest }) {
  return <View className={`rounded-card border border-line p-gutter ${className}`} {...rest} />;
}
