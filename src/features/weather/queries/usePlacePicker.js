import { startTransition, useEffect, useRef, useState } from "react";
import { switchToGps } from "../lib/locate";
import { placesOf } from "../lib/placeShown";
import { choosePlace, usePlace } from "../stores/placeStore";
import { usePosition } from "../stores/positionStore";
import { usePlaceSearch } from "./usePlaceSearch";

const hasPlace = () => placesOf(usePlace.getState(), usePosition.getState()).length > 0;

/** What PlacePicker does. Answers come late, so each first checks that it is still wanted. */
export function usePlacePicker({ language, onChosen }) {
  const [text, setText] = useState("");
  const [insists, setInsists] = useState(false);
  const [gps, setGps] = useState(null);
  const search = usePlaceSearch(text, language);

  // Counts what the reader has done since; leaving the picker counts too.
  const moves = useRef(0);
  const moveOn = () => (moves.current += 1);
  useEffect(() => () => void (moves.current += 1), []);

  function type(next) {
    moveOn();
    setText(next);
    setInsists(false);
  }

  function finish() {
    // Along with the new place, so that the rows stay still under a second tap.
    startTransition(() => {
      type("");
      setGps(null);
      onChosen();
    });
  }

  function pick(place) {
    choosePlace(place);
    finish();
  }

  async function locate(options) {
    const move = moveOn();
    setGps("searching");
    const outcome = await switchToGps(options);
    setGps(outcome === "found" ? null : outcome);
    if (outcome === "found" && move === moves.current) finish();
  }

  async function pickBest() {
    const move = moveOn();
    const best = await search.bestMatch();
    if (move !== moves.current) return false;
    if (best) pick(best);
    else setInsists(true);
    return Boolean(best);
  }

  async function confirm() {
    if (text.trim()) return pickBest();
    // Location is asked for once: whoever has tried it may go on without a place.
    if (hasPlace() || gps) return true;
    return new Promise((resolve) => {
      locate({ onAllowed: () => resolve(true) }).then(() => resolve(false));
    });
  }

  return { text, search, insists, gps, type, moveOn, pick, pickBest, locate, confirm };
}
