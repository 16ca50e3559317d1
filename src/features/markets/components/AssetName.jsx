import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

export default function AssetName({ asset }) {
  const { t } = useLocale();
  return (
    <View className="shrink grow">
      <Copy variant="heading">{asset.symbol}</Copy>
      <Copy variant="small" tone="muted">
        {asset.name}
      </Copy>
      {asset.isWithdrawn && (
        <Copy variant="small" tone="down">
          {t("markets.withdrawn")}
        </Copy>
      )}
    </View>
  );
}
