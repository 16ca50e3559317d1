import { MAX_CUSTOM_FEEDS } from "../../../../contract/limits";
import { showToast, useToast } from "../../../shared/stores/toastStore";
import { deleteFeed, saveFeed } from "../stores/feedsStore";

function restore(feeds) {
  const obstacle = feeds.map(saveFeed).find(Boolean);
  if (obstacle)
    showToast({
      key: `feeds.notRestored.${obstacle}`,
      values: () => ({ feeds: MAX_CUSTOM_FEEDS }),
    });
}

/** Feeds that are deleted while the offer to undo is on show all come back together. */
export function deleteWithUndo(feed) {
  const deleted = [...(useToast.getState().toast?.deletedFeeds ?? []), feed];
  deleteFeed(feed.url);
  showToast({
    key: deleted.length > 1 ? "feeds.deletedSeveral" : "feeds.deleted",
    values: () => ({ total: deleted.length }),
    action: { key: "common.undo", run: () => restore(deleted) },
    deletedFeeds: deleted,
  });
}
