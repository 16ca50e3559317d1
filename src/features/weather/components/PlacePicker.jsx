import { useImperativeHandle } from "react";
import { Linking, Platform } from "react-native";
import { MAX_PLACE_QUERY } from "../../../../contract/limits";
import Announced from "../../../shared/components/basics/Announced";
import { View } from "../../../shared/components/basics/elements";
import Button from "../../../shared/components/controls/Button";
import Field from "../../../shared/components/controls/Field";
import Row from "../../../shared/components/controls/Row";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { usePlacePicker } from "../queries/usePlacePicker";
import PlaceMatches from "./PlaceMatches";

function GpsProblem({ problem }) {
  const { t } = useLocale();
  return (
    <View>
      <Announced role="alert" variant="small" tone="down">
        {t(`places.location.${problem}`)}
      </Announced>
      {problem === "denied" && Platform.OS !== "web" && (
        <Row label={t("places.openSettings")} onPress={() => Linking.openSettings()} />
      )}
    </View>
  );
}

/**
 * "Use current location", or a place by name or coordinates. Either choice is saved at once.
 * `Suggestions` stands under an empty field. `ref.current.confirm()` takes the best match of what
 * is typed, or asks for location where nothing is typed or chosen, and resolves to whether to go on.
 */
export default function PlacePicker({ ref, onChosen, locateTestID, Suggestions }) {
  const { t, language } = useLocale();
  const picker = usePlacePicker({ language, onChosen });
  const isLocating = picker.gps === "searching";
  useImperativeHandle(ref, () => ({ confirm: picker.confirm }));

  return (
    <View className="gap-3">
      <Button
        testID={locateTestID}
        kind="outline"
        icon="locate"
        label={t(isLocating ? "places.locating" : "places.useLocation")}
        disabled={isLocating}
        onPress={() => picker.locate()}
      />
      {picker.gps && !isLocating && <GpsProblem problem={picker.gps} />}
      <Field
        label={t("places.search.label")}
        placeholder={t("places.search.placeholder")}
        value={picker.text}
        onChangeText={picker.type}
        onFocus={picker.moveOn}
        onSubmitEditing={picker.pickBest}
        // Where there is no match, the keyboard stays for another try. Web knows only the older name.
        submitBehavior="submit"
        blurOnSubmit={false}
        maxLength={MAX_PLACE_QUERY}
        autoCorrect={false}
        returnKeyType="search"
      />
      {Suggestions && !picker.text && !picker.insists ? (
        <Suggestions onPick={picker.pick} />
      ) : (
        <PlaceMatches search={picker.search} insists={picker.insists} onPick={picker.pick} />
      )}
    </View>
  );
}
