import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import ChoiceChips from "../../../shared/components/controls/ChoiceChips";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import Section from "../../../shared/components/layout/Section";
import SubScreen from "../../../shared/components/layout/SubScreen";
import { capitalise } from "../../../shared/i18n/createLocale";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import BandEdges from "../components/BandEdges";
import { COMFORT_SHIFT_C } from "../lib/bands";
import { nameOf } from "../lib/describeOutfit";
import { OPTIONAL_ITEMS } from "../lib/wardrobe";
import { COMFORTS, useOutfit } from "../stores/outfitStore";

const switchItem = (id, isOn) =>
  useOutfit.setState(({ itemsOff }) => ({
    itemsOff: [...itemsOff.filter((each) => each !== id), ...(isOn ? [] : [id])],
  }));

export default function WardrobeScreen() {
  const locale = useLocale();
  const { t, tempGap } = locale;
  const itemsOff = useOutfit((record) => record.itemsOff);
  return (
    <SubScreen title={t("outfit.wardrobe.title")}>
      <View>
        <ChoiceChips record={useOutfit} field="comfort" words="outfit.comfort" values={COMFORTS} />
        <Copy variant="small" tone="muted">
          {t("outfit.wardrobe.comfortHint", { gap: tempGap(COMFORT_SHIFT_C.runsCold) })}
        </Copy>
      </View>
      <BandEdges />
      <Section title={t("outfit.wardrobe.items")}>
        <View>
          {OPTIONAL_ITEMS.map((id) => (
            <SwitchRow
              key={id}
              label={capitalise(nameOf(id, locale))}
              value={!itemsOff.includes(id)}
              onChange={(isOn) => switchItem(id, isOn)}
            />
          ))}
        </View>
      </Section>
    </SubScreen>
  );
}
