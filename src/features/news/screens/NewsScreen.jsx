import { useIsFocused, useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue, useMemo, useState } from "react";
import { FlatList, ScrollView, View } from "react-native";
import Chips from "../../../shared/components/controls/Chips";
import DataMark from "../../../shared/components/dataState/DataMark";
import Header from "../../../shared/components/layout/Header";
import IconButton from "../../../shared/components/controls/IconButton";
import Notice from "../../../shared/components/dataState/Notice";
import OfflineBar from "../../../shared/components/dataState/OfflineBar";
import Screen from "../../../shared/components/layout/Screen";
import { useRefresh } from "../../../shared/hooks/useRefresh";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { useNow } from "../../../shared/stores/clockStore";
import { useSettings } from "../../../shared/stores/settingsStore";
import ArticleRow from "../components/ArticleRow";
import NoArticles from "../components/NoArticles";
import { mergeArticles } from "../lib/articles";
import { useNews } from "../queries/useNews";

const LIST_PADDING = { paddingHorizontal: 20, paddingBottom: 24 };

const News = memo(function News({ AdSlot, chips, category, news, pick }) {
  const { t } = useLocale();
  const now = useNow();
  const navigation = useNavigation();
  const { adEveryN } = useConfigQuery().config;
  const articles = useMemo(() => mergeArticles(news.feeds, now), [news.feeds, now]);
  const source = news.describe(articles);
  const refresh = useRefresh([source]);
  const manageFeeds = () => navigation.navigate("Feeds");

  const renderArticle = ({ item, index }) => (
    <>
      <ArticleRow article={item} />
      {(index + 1) % adEveryN === 0 ? (
        <View className="py-2">
          <AdSlot />
        </View>
      ) : (
        <View className="h-[1px] bg-line" />
      )}
    </>
  );
  const whenEmpty =
    category === "custom" && !news.hasSources ? (
      <Notice message={t("news.noFeeds")} action={t("feeds.manage")} onPress={manageFeeds} />
    ) : (
      <NoArticles news={news} source={source} />
    );

  return (
    <Screen>
      <Header above={t("news.above")} title={t("tabs.news")}>
        {refresh.button}
        <IconButton icon="plus" label={t("feeds.manage")} onPress={manageFeeds} />
      </Header>
      <OfflineBar sources={[source]} />
      <View className="py-2">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="px-margin">
            <Chips
              label={t("news.categories")}
              options={chips.map((value) => ({ value, label: t(`news.category.${value}`) }))}
              chosen={category}
              onPress={pick}
              layout="line"
            />
          </View>
        </ScrollView>
      </View>
      <FlatList
        key={category}
        testID="news-list"
        data={articles}
        keyExtractor={(article) => article.id}
        renderItem={renderArticle}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={7}
        contentContainerStyle={LIST_PADDING}
        refreshControl={refresh.control}
        ListHeaderComponent={<DataMark source={source} />}
        ListEmptyComponent={whenEmpty}
      />
    </Screen>
  );
});

export default function NewsScreen({ AdSlot }) {
  const chips = [...useSettings((settings) => settings.favouriteCategories), "custom"];
  const [picked, pick] = useState(null);
  const category = chips.includes(picked) ? picked : chips[0];
  const categories = useMemo(() => (category === "custom" ? category : [category]), [category]);
  const news = useNews(categories, { active: useIsFocused() });
  // Deferred, so that an answer that arrives never blocks a tap or a scroll.
  return <News {...useDeferredValue({ chips, category, news })} AdSlot={AdSlot} pick={pick} />;
}
