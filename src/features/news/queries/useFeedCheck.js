import { useMutation } from "@tanstack/react-query";
import { checkNewFeed, obstacleTo } from "../lib/customFeedRules";
import { fetchProblem } from "../lib/feedProblems";
import { allFeeds } from "../stores/feedsStore";
import { fetchFeedAnew } from "./newsCalls";

function judgeAnswer(url, answer) {
  const feed = {
    url,
    finalUrl: answer.url,
    title: answer.title || new URL(url).hostname,
    lastFetchedAt: answer.fetchedAt,
  };
  const problem = answer.stale ? "noResponse" : obstacleTo(feed, allFeeds());
  return problem ? { problem } : { feed };
}

async function checkFeed(typed) {
  const { url, problem } = checkNewFeed(typed, allFeeds());
  if (problem) return { problem };
  return fetchFeedAnew(url).then((answer) => judgeAnswer(url, answer), fetchProblem);
}

/** Its `data` is `{feed}` for one that can be saved, else `{problem, cause}`. */
export const useFeedCheck = () => useMutation({ mutationFn: checkFeed, networkMode: "always" });
