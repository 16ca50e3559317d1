import { MAX_CUSTOM_FEEDS } from "../../../../contract/limits";
import { View } from "../../../shared/components/basics/elements";
import { GestureRoot } from "../../../shared/components/gestures";
import Notice from "../../../shared/components/dataState/Notice";
import Section from "../../../shared/components/layout/Section";
import SubScreen from "../../../shared/components/layout/SubScreen";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import AddFeedForm from "../components/AddFeedForm";
import FeedRow from "../components/FeedRow";
import { useNews } from "../queries/useNews";
import { useFeeds } from "../stores/feedsStore";

export default function FeedsScreen() {
  const { t } = useLocale();
  const { feeds } = useFeeds();
  // Keeps the active feeds renewed, so that a failure that is over does not stay on show.
  useNews("custom", { active: true });
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SubScreen title={t("news.category.custom")}>
        <AddFeedForm />
        <Section title={t("feeds.saved", { used: feeds.length, limit: MAX_CUSTOM_FEEDS })}>
          {feeds.length === 0 && <Notice message={t("feeds.empty")} />}
          <View>
            {feeds.map((feed) => (
              <FeedRow key={feed.id} feed={feed} />
            ))}
          </View>
        </Section>
      </SubScreen>
    </GestureRoot>
  );
}
