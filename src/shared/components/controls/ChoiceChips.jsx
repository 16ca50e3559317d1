import { useStore } from "zustand";
import { useLocale } from "../../i18n/LocaleProvider";
import Copy from "../basics/Copy";
import { View } from "../basics/elements";
import Chips from "./Chips";

/** One choice among `values` for a record's `field`. `words` holds its `label` and each value's. */
export default function ChoiceChips({ record, field, values, words = `choices.${field}` }) {
  const { t } = useLocale();
  const chosen = useStore(record, (state) => state[field]);
  const label = t(`${words}.label`);
  return (
    <View className="gap-2 py-2">
      <Copy variant="lead">{label}</Copy>
      <Chips
        label={label}
        options={values.map((value) => ({ value, label: t(`${words}.${value}`) }))}
        chosen={chosen}
        layout="filling"
        onPress={(value) => record.setState({ [field]: value })}
      />
    </View>
  );
}
