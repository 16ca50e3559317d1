import { startTransition, useEffect, useState } from "react";
import { useLocale } from "../../i18n/LocaleProvider";
import { showToast } from "../../stores/toastStore";
import { View } from "../basics/elements";
import Notice from "../dataState/Notice";

// The animation libraries are nearly half of the app's code, so they load on demand. Keep this the
// only import(): what two of them share goes into a bundle that the web build loads at start-up.
let loaded = null;
const loadParts = async () => (loaded = await import("./parts"));

/** A sheet gives way to a toast; a part of a page stays, with a way to try again. */
function LoadFailed({ onClose, onRetry }) {
  const { t } = useLocale();
  useEffect(() => {
    if (!onClose) return;
    showToast({ key: "common.partFailed" });
    onClose();
  }, [onClose]);
  if (onClose) return null;
  return (
    <View className="p-margin">
      <Notice message={t("common.partFailed")} action={t("common.retry")} onPress={onRetry} />
    </View>
  );
}

const onDemand = (name) =>
  function OnDemand(props) {
    const [parts, setParts] = useState(loaded);
    const [hasFailed, setFailed] = useState(false);
    useEffect(() => {
      // In a transition, React draws in slices, and the libraries start up a piece at a time.
      const show = (found) => startTransition(() => setParts(found));
      if (!parts && !hasFailed) loadParts().then(show, () => setFailed(true));
    }, [parts, hasFailed]);
    if (hasFailed) return <LoadFailed onClose={props.onClose} onRetry={() => setFailed(false)} />;
    const Part = parts?.[name];
    return Part ? <Part {...props} /> : null;
  };

export const DraggableList = onDemand("DraggableList");
export const GestureRoot = onDemand("GestureRoot");
export const Sheet = onDemand("Sheet");
export const Swipeable = onDemand("Swipeable");
