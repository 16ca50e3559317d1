import { useEffect, useRef, useState } from "react";
import { BackHandler, Platform, useWindowDimensions } from "react-native";
import { View } from "../../../shared/components/basics/elements";
import Button from "../../../shared/components/controls/Button";
import Copy from "../../../shared/components/basics/Copy";
import IconButton from "../../../shared/components/controls/IconButton";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import Sentence from "../../../shared/components/basics/Sentence";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { changeSettings, useSettings } from "../../../shared/stores/settingsStore";
import { adoptUsualUnits } from "../../../shared/stores/unitsStore";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { askForNotifications } from "../../notifications/lib/device/permission";
import Figure from "../../outfit/components/figure/Figure";
import { figureLabel } from "../../outfit/lib/describeOutfit";
import { InterestsStep, PlaceStep, WelcomeStep } from "../components/Steps";

// A step shows its figure in a window `roomyFrom` high, so that it never pushes a choice out of
// sight. The second has none, so that its search stays above the keyboard.
const STEPS = [
  {
    name: "welcome",
    Body: WelcomeStep,
    roomyFrom: 640,
    look: { garment: "jacket", items: ["umbrella"], signs: [] },
  },
  { name: "place", Body: PlaceStep, roomyFrom: Infinity },
  { name: "interests", Body: InterestsStep, roomyFrom: 780, look: null },
];

function finish() {
  adoptUsualUnits(useSettings.getState().language);
  changeSettings({ onboarded: true });
  askForNotifications();
}

function Dots({ index }) {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t("setup.step", { step: index + 1, steps: STEPS.length })}
      className="flex-row gap-2"
    >
      {STEPS.map(({ name }, each) => (
        <View
          key={name}
          className={`h-2 rounded-full ${each === index ? "w-5 bg-accentFill" : "w-2 bg-line"}`}
        />
      ))}
    </View>
  );
}

/** The note stands where Next stood, so that no hurried tap ends the setup unseen. */
function Finish() {
  const { t } = useLocale();
  return (
    <>
      <Button testID="setup-finish" label={t("setup.finish")} onPress={finish} />
      <View className="min-h-14 justify-center">
        <Copy variant="small" tone="muted" className="text-center">
          {t("setup.later")}
        </Copy>
      </View>
    </>
  );
}

export default function SetupScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { palette } = useTheme();
  const [index, setIndex] = useState(0);
  const { name, Body, roomyFrom, look } = STEPS[index];
  const { height } = useWindowDimensions();
  const body = useRef(null);

  const next = async () => {
    if (body.current && !(await body.current.confirm())) return;
    // While the step made up its mind, the reader may have gone back or pressed again.
    setIndex((current) => (current === index ? index + 1 : current));
  };

  useEffect(() => {
    if (Platform.OS !== "android" || index === 0) return;
    return BackHandler.addEventListener("hardwareBackPress", () => {
      setIndex(index - 1);
      return true;
    }).remove;
  }, [index]);

  return (
    <Screen alone>
      <View className="h-14 items-center justify-center">
        <Dots index={index} />
        {index > 0 && (
          <View className="absolute left-2">
            <IconButton icon="back" label={t("common.back")} onPress={() => setIndex(index - 1)} />
          </View>
        )}
      </View>
      <ScrollBody key={name}>
        {height >= roomyFrom && (
          <View className="items-center">
            <Figure look={look} palette={palette} size={176} label={figureLabel(look, locale)} />
          </View>
        )}
        <View className="gap-2">
          <Sentence role="heading" aria-level={1} variant="display">
            {t(`setup.${name}.title`)}
          </Sentence>
          <Copy tone="muted">{t(`setup.${name}.text`)}</Copy>
        </View>
        <Body ref={body} />
      </ScrollBody>
      <View className="px-margin pb-4 pt-2">
        {index < STEPS.length - 1 ? (
          <Button testID="setup-next" label={t("setup.next")} onPress={next} />
        ) : (
          <Finish />
        )}
      </View>
    </Screen>
  );
}
