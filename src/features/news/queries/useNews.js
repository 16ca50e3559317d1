import { FRESH_MS } from "../../../../contract/freshness";
import { useStable } from "../../../shared/hooks/useStable";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { dataStatus } from "../../../shared/queries/dataStatus";
import { useSavedQueries } from "../../../shared/queries/savedQueries";
import { answeredFeeds, categorySubscriptions, ownSubscriptions } from "../lib/subscriptions";
import { useFeeds } from "../stores/feedsStore";
import { feedQuery } from "./feedQuery";

/** The status of the feeds behind `articles`, the ones on show. */
export function newsStatus({ results, configResult }, articles) {
  const status = dataStatus({
    results,
    shown: articles,
    currentForMs: 4 * FRESH_MS.news,
    alsoRefresh: [configResult],
  });
  // Nothing to list is an answer too, once every feed has had its say and one of them answered.
  const hasAnswer = results.length === 0 || results.some((result) => result.isSuccess);
  return {
    ...status,
    isEmptyAnswer: hasAnswer && !status.isLoading,
    failedFeeds: results.filter((result) => result.isError || result.data?.stale).length,
  };
}

/** The feeds of one category, or the reader's own for "custom": all, or only `feedId`. */
export function useNews(category, { feedId, active }) {
  const configResult = useConfigQuery();
  const { language } = useLocale();
  const isOwn = category === "custom";
  const ownFeeds = useFeeds((state) => (isOwn ? state.feeds : null));
  const subscriptions = isOwn
    ? ownSubscriptions(ownFeeds.filter(({ id }) => !feedId || id === feedId))
    : categorySubscriptions(configResult.config, [category], language);

  // The bundled lists are only for when the operator's cannot be had.
  const results = useSavedQueries(subscriptions.map(feedQuery), {
    active: active && (isOwn || configResult.isSettled),
  });
  const answers = results.map((result) => result.data);
  const feeds = useStable(answeredFeeds(subscriptions, answers));
  return { subscriptions, feeds, results, configResult };
}
