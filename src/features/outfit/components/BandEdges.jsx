import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import Touch from "../../../shared/components/basics/Touch";
import Button from "../../../shared/components/controls/Button";
import Section from "../../../shared/components/layout/Section";
import { capitalise } from "../../../shared/i18n/createLocale";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { edgesOf, movedEdge, USUAL_EDGES } from "../lib/bands";
import { nameOf } from "../lib/describeOutfit";
import { GARMENTS } from "../lib/wardrobe";
import { useOutfit } from "../stores/outfitStore";
import { iconOf } from "./icons";

function Step({ edges, label, ...icon }) {
  return (
    <Touch
      aria-label={label}
      repeats
      disabled={!edges}
      onPress={() => useOutfit.setState({ edges })}
      className="items-center justify-center rounded-full bg-fill"
    >
      <Icon size={20} {...icon} />
    </Touch>
  );
}

/** A garment with the edge at which it begins. The coldest has none of its own to move. */
function Band({ rank, record }) {
  const locale = useLocale();
  const { t, temp } = locale;
  const garment = capitalise(nameOf(GARMENTS[rank], locale));
  const shape = rank === 0 ? "below" : rank === GARMENTS.length - 1 ? "above" : "from";
  const moved = (stepC) => movedEdge(record.edges, rank - 1, stepC);
  return (
    <View className="min-h-14 flex-row flex-wrap items-center gap-2 py-1">
      <Icon paths={iconOf(GARMENTS[rank])} tone="accent" />
      <View className="shrink grow basis-scaled-128">
        <Copy variant="lead">{garment}</Copy>
        <Copy aria-live="polite" variant="small" tone="muted">
          {t(`outfit.wardrobe.${shape}`, { temp: temp(edgesOf(record)[Math.max(0, rank - 1)]) })}
        </Copy>
      </View>
      {rank > 0 && (
        <View className="flex-row gap-2">
          <Step
            edges={moved(-1)}
            paths={iconOf("minus")}
            label={t("outfit.wardrobe.lower", { garment })}
          />
          <Step edges={moved(1)} name="plus" label={t("outfit.wardrobe.raise", { garment })} />
        </View>
      )}
    </View>
  );
}

export default function BandEdges() {
  const { t } = useLocale();
  const record = useOutfit();
  return (
    <Section title={t("outfit.wardrobe.edges")}>
      <View>
        {GARMENTS.map((id, rank) => (
          <Band key={id} rank={rank} record={record} />
        ))}
      </View>
      {String(record.edges) !== String(USUAL_EDGES) && (
        <Button
          kind="outline"
          label={t("outfit.wardrobe.reset")}
          onPress={() => useOutfit.setState({ edges: USUAL_EDGES })}
        />
      )}
    </Section>
  );
}
