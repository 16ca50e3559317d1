import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { MAX_CUSTOM_FEEDS } from "../../../../contract/limits";
import { GestureRoot } from "../../../shared/components/gestures";
import Header from "../../../shared/components/layout/Header";
import IconButton from "../../../shared/components/controls/IconButton";
import Notice from "../../../shared/components/dataState/Notice";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import Section from "../../../shared/components/layout/Section";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import AddFeedForm from "../components/AddFeedForm";
import FeedRow from "../components/FeedRow";
import { useFeeds } from "../stores/feedsStore";

export default function FeedsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { feeds } = useFeeds();
  return (
    <GestureRoot style={{ flex: 1 }}>
      <Screen alone>
        <Header
          title={t("news.category.custom")}
          leading={
            <IconButton icon="back" label={t("common.back")} onPress={() => navigation.goBack()} />
          }
        />
        <ScrollBody>
          <AddFeedForm />
          <Section title={t("feeds.saved", { used: feeds.length, limit: MAX_CUSTOM_FEEDS })}>
            {feeds.length === 0 && <Notice message={t("feeds.empty")} />}
            <View>
              {feeds.map((feed) => (
                <FeedRow key={feed.id} feed={feed} />
              ))}
            </View>
          </Section>
        </ScrollBody>
      </Screen>
    </GestureRoot>
  );
}
