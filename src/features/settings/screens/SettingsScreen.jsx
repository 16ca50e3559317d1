import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { LANGUAGES } from "../../../../contract/records/fields";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Header from "../../../shared/components/layout/Header";
import Row from "../../../shared/components/controls/Row";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import Section from "../../../shared/components/layout/Section";
import ChoiceChips from "../../../shared/components/controls/ChoiceChips";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { APPEARANCES, useSettings } from "../../../shared/stores/settingsStore";
import { useWidgets, WIDGETS } from "../../briefing/stores/widgetsStore";
import CategoryChips from "../../news/components/CategoryChips";
import NotificationSettings from "../../notifications/components/NotificationSettings";
import OutfitSettings from "../../outfit/components/OutfitSettings";
import StreakDetails from "../../streak/components/StreakDetails";
import ThemeGrid from "../../streak/components/ThemeGrid";
import UnitSettings from "../../weather/components/UnitSettings";

function WidgetSwitches() {
  const { t } = useLocale();
  const widgets = useWidgets();
  return (
    <View>
      {WIDGETS.map((widget) => (
        <SwitchRow
          key={widget}
          label={t(`tabs.${widget}`)}
          value={widgets[widget]}
          onChange={(on) => useWidgets.setState({ [widget]: on })}
        />
      ))}
    </View>
  );
}

/** Other screens lead to a `section`: "widgets", which is the first, or "streak", the last. */
function useScrollToSection() {
  const navigation = useNavigation();
  const section = useRoute().params?.section;
  const page = useRef(null);
  const [isLaidOut, setLaidOut] = useState(false);
  useEffect(() => {
    if (!isLaidOut || !section) return;
    if (section === "streak") page.current.scrollToEnd({ animated: false });
    else page.current.scrollTo({ y: 0, animated: false });
    // Used up, so that it steers no later visit.
    navigation.setParams({ section: undefined });
  }, [isLaidOut, section, navigation]);
  return { ref: page, onContentSizeChange: () => setLaidOut(true) };
}

export default function SettingsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen>
      <Header above={t("settings.above")} title={t("tabs.settings")} />
      <ScrollBody {...useScrollToSection()}>
        <Section title={t("settings.widgets")}>
          <WidgetSwitches />
        </Section>
        <Section title={t("settings.notification")}>
          <NotificationSettings />
        </Section>
        <Section title={t("outfit.title")}>
          <OutfitSettings />
        </Section>
        <Section title={t("news.favourites")}>
          <CategoryChips />
          <Row label={t("feeds.manage")} onPress={() => navigation.navigate("Feeds")} />
        </Section>
        <Section title={t("settings.display")}>
          <View>
            <ChoiceChips record={useSettings} field="language" values={LANGUAGES} />
            <UnitSettings />
            <ChoiceChips record={useSettings} field="appearance" values={APPEARANCES} />
          </View>
        </Section>
        <Section title={t("settings.theme")}>
          <ThemeGrid />
        </Section>
        <Section title={t("streak.title")}>
          <StreakDetails />
        </Section>
        <Copy variant="caption" tone="muted">
          {t("settings.privacy")}
        </Copy>
      </ScrollBody>
    </Screen>
  );
}
