import { View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";

export default function AssetName({ asset }) {
  return (
    <View className="shrink grow">
      <Copy variant="heading">{asset.symbol}</Copy>
      <Copy variant="small" tone="muted">
        {asset.name}
      </Copy>
    </View>
  );
}
