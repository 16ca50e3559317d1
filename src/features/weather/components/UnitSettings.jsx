import ChoiceChips from "../../../shared/components/controls/ChoiceChips";
import { TEMP_UNITS, useUnits, WIND_UNITS } from "../../../shared/stores/unitsStore";

export default function UnitSettings() {
  return (
    <>
      <ChoiceChips
        record={useUnits}
        field="tempUnit"
        words="weather.tempUnit"
        values={TEMP_UNITS}
      />
      <ChoiceChips
        record={useUnits}
        field="windUnit"
        words="weather.windUnit"
        values={WIND_UNITS}
      />
    </>
  );
}
