import { memo } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useNow } from "../../../shared/stores/clockStore";

function ArticleText({ article, className }) {
  const { age } = useLocale();
  const now = useNow();
  return (
    <View className={`gap-0.5 ${className}`}>
      <Copy testID="headline" variant="lead">
        {article.title}
      </Copy>
      <Copy variant="caption" tone="muted">
        {`${article.source} · ${age(Date.parse(article.publishedAt), now)}`}
      </Copy>
    </View>
  );
}

export default memo(ArticleText);
