import { memo } from "react";
import { View } from "../../../shared/components/basics/elements";
import Awaiting from "../../../shared/components/dataState/Awaiting";
import Copy from "../../../shared/components/basics/Copy";
import DataMark from "../../../shared/components/dataState/DataMark";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import Change from "../../markets/components/Change";
import Block from "./Block";

const Mover = memo(function Mover({ symbol, quote }) {
  const { price } = useLocale();
  return (
    <View className="min-w-[28%] grow rounded-button border border-line px-3 py-2.5">
      <Copy variant="label">{symbol}</Copy>
      <Change percent={quote.change24hPct} variant="heading" />
      <Copy variant="caption" tone="muted">
        {price(quote.priceUsd)}
      </Copy>
    </View>
  );
});

export default function MoversBlock({ markets, movers }) {
  const { t } = useLocale();
  return (
    <Block
      testID="briefing-markets"
      tab="Markets"
      title={t("briefing.movers")}
      mark={<DataMark status={markets} />}
      below={!markets.hasAnswer && <Awaiting status={markets} failure={t("markets.failed")} />}
    >
      {markets.hasAnswer && (
        <View className="flex-row flex-wrap gap-2">
          {movers.length === 0 && <Copy tone="muted">{t("briefing.noMovers")}</Copy>}
          {movers.map(({ symbol, quote }) => (
            <Mover key={symbol} symbol={symbol} quote={quote} />
          ))}
        </View>
      )}
    </Block>
  );
}
