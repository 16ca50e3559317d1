// Parameters that say how a reader came to a page, and never which page it is.
const TRACKING =
  /^(?:(?:utm|at|ns|mtm|pk)_\w+|(?:fb|g|y|ms|d|tw)clid|mc_[ce]id|igshid|_openstat|cmpid|ocid|ncid|smid|xtor|wt[._](?:mc|zmc)(?:_id)?|(?:ref|src|source|from|cmp)=rss[\w.-]*$)(?:=|$)/i;

/**
 * One key for links that differ only in tracking parameters, fragment or scheme. It uses no URL
 * object, which is slow on a phone; the backend has already put links in their normal form.
 */
export function linkKey(link) {
  const fragmentAt = link.indexOf("#");
  const address = link.slice(link.indexOf("//") + 2, fragmentAt < 0 ? undefined : fragmentAt);
  const queryAt = address.indexOf("?");
  if (queryAt < 0) return address;
  const kept = address
    .slice(queryAt + 1)
    .split("&")
    .filter((parameter) => parameter && !TRACKING.test(parameter));
  return address.slice(0, queryAt) + (kept.length > 0 ? `?${kept.join("&")}` : "");
}
