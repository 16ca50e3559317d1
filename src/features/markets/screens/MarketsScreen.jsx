import { useIsFocused } from "@react-navigation/native";
import { View } from "../../../shared/components/basics/elements";
import Awaiting from "../../../shared/components/dataState/Awaiting";
import Copy from "../../../shared/components/basics/Copy";
import DataMark from "../../../shared/components/dataState/DataMark";
import Header from "../../../shared/components/layout/Header";
import IconButton from "../../../shared/components/controls/IconButton";
import Notice from "../../../shared/components/dataState/Notice";
import TroubleBar from "../../../shared/components/dataState/TroubleBar";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import Section from "../../../shared/components/layout/Section";
import { useRefresh } from "../../../shared/hooks/useRefresh";
import { useSheet } from "../../../shared/hooks/useSheet";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import AssetName from "../components/AssetName";
import Change from "../components/Change";
import { withQuotes } from "../lib/movers";
import EditAssetsSheet from "../components/EditAssetsSheet";
import { useMarkets } from "../queries/useMarkets";

function AssetRow({ asset }) {
  const { t, price } = useLocale();
  return (
    <View
      testID="asset"
      accessible
      className="flex-row flex-wrap items-center gap-x-3 border-b border-line py-3"
    >
      <AssetName asset={asset} />
      {asset.quote ? (
        <View className="shrink items-end">
          <Copy variant="heading">{price(asset.quote.priceUsd)}</Copy>
          <Change percent={asset.quote.change24hPct} />
        </View>
      ) : (
        !asset.isWithdrawn && (
          <Copy variant="small" tone="muted">
            {t("markets.noPrice")}
          </Copy>
        )
      )}
    </View>
  );
}

function Prices({ markets, onEdit }) {
  const { t } = useLocale();
  if (!markets.assets.length) {
    return <Notice message={t("markets.empty")} action={t("markets.edit")} onPress={onEdit} />;
  }
  if (!markets.hasAnswer) return <Awaiting status={markets} failure={t("markets.failed")} />;
  return (
    <Section title={t("markets.legend")} aside={<DataMark status={markets} />}>
      <View>
        {withQuotes(markets.assets, markets.quotes).map((asset) => (
          <AssetRow key={asset.symbol} asset={asset} />
        ))}
      </View>
    </Section>
  );
}

export default function MarketsScreen({ AdSlot }) {
  const { t } = useLocale();
  const markets = useMarkets({ active: useIsFocused() });
  const refresh = useRefresh([markets]);
  const [editSheet, edit] = useSheet(EditAssetsSheet, { assets: markets.assets });
  return (
    <Screen>
      <Header above={t("markets.above")} title={t("tabs.markets")}>
        {refresh.button}
        <IconButton icon="edit" label={t("markets.edit")} onPress={edit} />
      </Header>
      <TroubleBar statuses={[markets]} />
      <ScrollBody refreshControl={refresh.control}>
        <Prices markets={markets} onEdit={edit} />
        <AdSlot />
      </ScrollBody>
      {editSheet}
    </Screen>
  );
}
