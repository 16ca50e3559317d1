import { useEffect, useState } from "react";
import { BackHandler, Platform, View } from "react-native";
import Button from "../../../shared/components/controls/Button";
import Copy from "../../../shared/components/basics/Copy";
import IconButton from "../../../shared/components/controls/IconButton";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import Sentence from "../../../shared/components/basics/Sentence";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { changeSettings } from "../../../shared/stores/settingsStore";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { askForNotifications } from "../../notifications/lib/device/permission";
import Figure from "../../outfit/components/figure/Figure";
import { figureLabel } from "../../outfit/lib/describeOutfit";
import { InterestsStep, PlaceStep, WelcomeStep } from "../components/Steps";

// The second step has no figure, so that its search stays above the keyboard.
const STEPS = [
  { name: "welcome", Body: WelcomeStep, outfit: { band: { id: "jacket" }, extras: ["umbrella"] } },
  { name: "place", Body: PlaceStep },
  { name: "interests", Body: InterestsStep, outfit: null },
];

function finish() {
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
          className={`h-2 rounded-full ${each === index ? "w-5 bg-accent" : "w-2 bg-line"}`}
        />
      ))}
    </View>
  );
}

export default function SetupScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { palette } = useTheme();
  const [index, setIndex] = useState(0);
  const { name, Body, outfit } = STEPS[index];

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
        {outfit !== undefined && (
          <View className="items-center">
            <Figure
              band={outfit?.band.id ?? null}
              extras={outfit?.extras ?? []}
              palette={palette}
              size={176}
              label={figureLabel(outfit, locale)}
            />
          </View>
        )}
        <View className="gap-2">
          <Sentence role="heading" aria-level={1} variant="display">
            {t(`setup.${name}.title`)}
          </Sentence>
          <Copy tone="muted">{t(`setup.${name}.text`)}</Copy>
        </View>
        <Body />
      </ScrollBody>
      <View className="px-margin pb-4 pt-2">
        {index < STEPS.length - 1 ? (
          <Button testID="setup-next" label={t("setup.next")} onPress={() => setIndex(index + 1)} />
        ) : (
          <Button testID="setup-finish" label={t("setup.finish")} onPress={finish} />
        )}
      </View>
    </Screen>
  );
}
