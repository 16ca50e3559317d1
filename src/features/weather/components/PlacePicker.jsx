import { useState } from "react";
import { View } from "react-native";
import { MAX_PLACE_QUERY } from "../../../../contract/limits";
import Button from "../../../shared/components/controls/Button";
import Copy from "../../../shared/components/basics/Copy";
import Field from "../../../shared/components/controls/Field";
import Notice from "../../../shared/components/dataState/Notice";
import Row from "../../../shared/components/controls/Row";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { switchToGps } from "../lib/locate";
import { usePlaceSearch } from "../queries/usePlaceSearch";
import { usePlace } from "../stores/placeStore";
import { useLocating } from "../stores/positionStore";

function Matches({ search, onPick }) {
  const { t } = useLocale();
  if (search?.isError) {
    return (
      <Notice
        message={t("places.search.failed")}
        action={t("common.retry")}
        onPress={() => search.refetch()}
      />
    );
  }
  if (!search?.data?.length) {
    const state = !search ? "hint" : search.isFetching ? "searching" : "none";
    return (
      <Copy role="status" variant="small" tone="muted">
        {t(`places.search.${state}`)}
      </Copy>
    );
  }
  return (
    <View>
      {search.data.map((place, index) => (
        <Row
          key={index}
          label={place.name}
          hint={[place.region, place.country].filter(Boolean).join(", ")}
          onPress={() => onPick(place)}
        />
      ))}
    </View>
  );
}

/** "Use current location", or a city by name. Either choice is saved at once. */
export default function PlacePicker({ onChosen, locateTestID }) {
  const { t, language } = useLocale();
  const [text, setText] = useState("");
  const [problem, setProblem] = useState(null);
  const isLocating = useLocating((state) => state.isLocating);
  const search = usePlaceSearch(text, language);

  const finish = () => {
    setText("");
    setProblem(null);
    onChosen();
  };
  const locate = async () => {
    const outcome = await switchToGps();
    if (outcome === "found") finish();
    else setProblem(outcome);
  };
  const pick = (manualPlace) => {
    usePlace.setState({ locationMode: "manual", manualPlace });
    finish();
  };

  return (
    <View className="gap-3">
      <Button
        testID={locateTestID}
        kind="outline"
        icon="locate"
        label={t(isLocating ? "places.locating" : "places.useLocation")}
        disabled={isLocating}
        onPress={locate}
      />
      {problem && (
        <Copy role="alert" variant="small" tone="down">
          {t(`places.location.${problem}`)}
        </Copy>
      )}
      <Field
        label={t("places.search.label")}
        value={text}
        onChangeText={setText}
        maxLength={MAX_PLACE_QUERY}
        autoCorrect={false}
        returnKeyType="search"
      />
      <Matches search={search} onPick={pick} />
    </View>
  );
}
