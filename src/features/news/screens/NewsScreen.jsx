import { useIsFocused, useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue, useMemo, useState } from "react";
import { FlatList, ScrollView, View } from "react-native";
import Chips from "../../../shared/components/controls/Chips";
import DataMark from "../../../shared/components/dataState/DataMark";
import Header from "../../../shared/components/layout/Header";
import IconButton from "../../../shared/components/controls/IconButton";
import Notice from "../../../shared/components/dataState/Notice";
import TroubleBar from "../../../shared/components/dataState/TroubleBar";
import Screen from "../../../shared/components/layout/Screen";
import { useRefresh } from "../../../shared/hooks/useRefresh";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { useNow } from "../../../shared/stores/clockStore";
import ArticleRow from "../components/ArticleRow";
import NoArticles from "../components/NoArticles";
import { mergeArticles } from "../lib/articles";
import { newsStatus, useNews } from "../queries/useNews";
import { useCategories } from "../stores/categoriesStore";

const LIST_PADDING = { paddingHorizontal: 20, paddingBottom: 24 };

const News = memo(function News({ AdSlot, chips, category, news, pick }) {
  const { t } = useLocale();
  const now = useNow();
  const navigation = useNavigation();
  const { adEveryN } = useConfigQuery().config;
  const articles = useMemo(() => mergeArticles(news.feeds, now), [news.feeds, now]);
  const status = newsStatus(news, articles);
  const refresh = useRefresh([status]);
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
    category === "custom" && news.results.length === 0 ? (
      <Notice message={t("news.noFeeds")} action={t("feeds.manage")} onPress={manageFeeds} />
    ) : (
      <NoArticles status={status} />
    );

  return (
    <Screen>
      <Header above={t("news.above")} title={t("tabs.news")}>
        {refresh.button}
        <IconButton icon="plus" label={t("feeds.manage")} onPress={manageFeeds} />
      </Header>
      <TroubleBar statuses={[status]} />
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
        ListHeaderComponent={<DataMark status={status} />}
        ListEmptyComponent={whenEmpty}
      />
    </Screen>
  );
});

export default function NewsScreen({ AdSlot }) {
  const chips = [...useCategories((record) => record.favouriteCategories), "custom"];
  const [picked, pick] = useState(null);
  const category = chips.includes(picked) ? picked : chips[0];
  const news = useNews(category, { active: useIsFocused() });
  // Deferred, so that an answer that arrives never blocks a tap or a scroll.
  return <News {...useDeferredValue({ chips, category, news })} AdSlot={AdSlot} pick={pick} />;
}
