import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { Image } from "react-native";
import { View } from "../../../shared/components/basics/elements";
import Touch from "../../../shared/components/basics/Touch";
import { openArticle } from "../lib/openArticle";
import { thumbnailUrl } from "../queries/newsCalls";
import ArticleText from "./ArticleText";

const THUMBNAIL = { width: 72, height: 72, borderRadius: 12 };

function Thumbnail({ uri }) {
  const [isBroken, setBroken] = useState(false);
  if (isBroken) return null;
  return (
    <View aria-hidden className="rounded-thumb bg-fill">
      <Image source={{ uri }} style={THUMBNAIL} onError={() => setBroken(true)} />
    </View>
  );
}

function ArticleRow({ article }) {
  const navigation = useNavigation();
  return (
    <Touch
      testID="article"
      role="link"
      onPress={() => openArticle(navigation, article)}
      className="flex-row items-center gap-3 py-2.5"
    >
      <ArticleText article={article} className="flex-1" />
      {article.imageUrl && <Thumbnail uri={thumbnailUrl(article.imageUrl)} />}
    </Touch>
  );
}

export default memo(ArticleRow);
