import { memo } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import Sentence from "../../../shared/components/basics/Sentence";
import { capitalise } from "../../../shared/i18n/createLocale";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { findingLine, unpicturedNotes } from "../lib/describeFindings";
import { listKit, outfitHeadline } from "../lib/describeOutfit";
import DayPicture from "./DayPicture";
import { iconOf } from "./icons";

function FindingLine({ finding, advice, isWarning = false }) {
  const text = findingLine(finding, advice, useLocale());
  return (
    <View testID={isWarning ? "advice-warning" : undefined} className="flex-row gap-2">
      <View className="h-scaled-23 justify-center">
        <Icon paths={iconOf(finding.kind)} size={18} tone={isWarning ? "down" : "muted"} />
      </View>
      {isWarning ? (
        <Copy variant="lead" tone="down" className="shrink">
          {text.replaceAll("*", "")}
        </Copy>
      ) : (
        <Sentence className="shrink">{text}</Sentence>
      )}
    </View>
  );
}

/** An advice in words: the headline, warnings, what completes the outfit, the picture and notes. */
function AdviceBody({ advice, headline = "display", hasPicture = true }) {
  const locale = useLocale();
  const kit = listKit(advice, locale);
  const stops = hasPicture ? advice.stops : [];
  return (
    <>
      <Copy variant={headline}>{outfitHeadline(advice, locale)}</Copy>
      {advice.warnings.map((warning) => (
        <FindingLine key={warning.kind} finding={warning} advice={advice} isWarning />
      ))}
      {kit ? <Copy variant="lead">{capitalise(kit)}</Copy> : null}
      {stops.length > 0 && <DayPicture stops={stops} travel={advice.travel} />}
      {unpicturedNotes({ ...advice, stops }).map((note) => (
        <FindingLine key={note.kind} finding={note} advice={advice} />
      ))}
    </>
  );
}

export default memo(AdviceBody);
