import { replaceEqualDeep } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { FRESH_MS } from "../../../../contract/freshness";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { describeSource } from "../../../shared/queries/dataStatus";
import { useSavedQueries } from "../../../shared/queries/savedQueries";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { categorySources, customSources } from "../lib/subscriptions";
import { useFeeds } from "../stores/feedsStore";
import { answeredFeeds, feedQuery } from "./feedQuery";

/** The same value for as long as it is equal, so that articles are not sorted again for nothing. */
function useStable(value) {
  const [kept, keep] = useState(value);
  const stable = replaceEqualDeep(kept, value);
  if (stable !== kept) keep(stable);
  return stable;
}

/** The feeds of `categories`, or the reader's own for "custom". `describe` takes the articles shown. */
export function useNews(categories, { active } = {}) {
  const { config, isSettled } = useConfigQuery();
  const { language } = useLocale();
  const isCustom = categories === "custom";
  const ownFeeds = useFeeds((state) => (isCustom ? state.feeds : null));
  // The bundled lists are only for when the operator's cannot be had.
  const awaitsConfig = !isCustom && !isSettled && categories.length > 0;
  const sources = useMemo(() => {
    if (isCustom) return customSources(ownFeeds);
    return awaitsConfig ? [] : categorySources(config, categories, language);
  }, [isCustom, ownFeeds, awaitsConfig, config, categories, language]);

  const results = useSavedQueries(sources.map(feedQuery), { active });
  const feeds = useStable(
    answeredFeeds(
      sources,
      results.map((result) => result.data),
    ),
  );

  const describe = (articles) => {
    const source = describeSource({ results, answers: articles, currentForMs: 4 * FRESH_MS.news });
    return { ...source, isLoading: source.isLoading || awaitsConfig };
  };
  // Nothing to list is an answer too, once every feed has had its say and one of them answered.
  const isEmptyAnswer =
    !awaitsConfig &&
    !results.some((result) => result.isPending || result.isFetching) &&
    (results.length === 0 || results.some((result) => result.isSuccess));
  return { feeds, describe, isEmptyAnswer, hasSources: sources.length > 0 || awaitsConfig };
}
