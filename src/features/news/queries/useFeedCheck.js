import { useMutation } from "@tanstack/react-query";
import { queryClient } from "../../../shared/queries/queryClient";
import { checkNewFeed, fetchProblem } from "../lib/customFeedRules";
import { useFeeds } from "../stores/feedsStore";
import { feedQuery } from "./feedQuery";

async function checkFeed(typed) {
  const { url, problem } = checkNewFeed(typed, useFeeds.getState().feeds);
  if (problem) return { problem };
  try {
    const { title, fetchedAt } = await queryClient.fetchQuery(feedQuery({ url }));
    return { url, title: title || new URL(url).hostname, fetchedAt };
  } catch (error) {
    return { problem: fetchProblem(error) };
  }
}

/** Its `data` is `{url, title, fetchedAt}` for a feed that can be saved, else `{problem}`. */
export const useFeedCheck = () => useMutation({ mutationFn: checkFeed, networkMode: "always" });
