import { FlatList } from "react-native";
import { View } from "../../../shared/components/basics/elements";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import ArticleRow from "./ArticleRow";

const PADDING = { paddingHorizontal: 20, paddingBottom: 24 };

/** The articles, with an ad after as many as the operator says. The rest goes to the FlatList. */
export default function ArticleList({ articles, AdSlot, ...rest }) {
  const { adEveryN } = useConfigQuery().config;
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
  return (
    <FlatList
      testID="news-list"
      data={articles}
      keyExtractor={(article) => article.id}
      renderItem={renderArticle}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={7}
      contentContainerStyle={PADDING}
      {...rest}
    />
  );
}
