import { useRef, useState } from "react";
import { View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import Field from "../../../shared/components/controls/Field";
import { Swipeable } from "../../../shared/components/gestures";
import Icon from "../../../shared/components/basics/Icon";
import IconButton from "../../../shared/components/controls/IconButton";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { MAX_FEED_NAME } from "../lib/customFeedRules";
import { deleteFeed, saveFeed, updateFeed } from "../stores/feedsStore";

const BehindSwipe = () => (
  <View aria-hidden className="w-28 items-center justify-center bg-down">
    <Icon name="trash" tone="page" />
  </View>
);

function Rename({ feed, onDone }) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-end gap-1 py-2">
      <View className="flex-1">
        <Field
          label={t("feeds.name")}
          defaultValue={feed.title}
          // Saved as it is typed, so leaving the screen loses nothing.
          onChangeText={(text) => text.trim() && updateFeed(feed.url, { title: text.trim() })}
          onSubmitEditing={onDone}
          maxLength={MAX_FEED_NAME}
          autoFocus
        />
      </View>
      <IconButton icon="check" tone="accent" label={t("common.done")} onPress={onDone} />
    </View>
  );
}

export default function FeedRow({ feed }) {
  const { t } = useLocale();
  const [isRenaming, setRenaming] = useState(false);
  // On web the end of a swipe also clicks what lies under the pointer.
  const isSwiping = useRef(false);
  const remove = () => {
    deleteFeed(feed.url);
    showToast({ key: "feeds.deleted", action: { key: "common.undo", run: () => saveFeed(feed) } });
  };
  const values = { name: feed.title };

  if (isRenaming) return <Rename feed={feed} onDone={() => setRenaming(false)} />;
  return (
    <Swipeable
      renderRightActions={BehindSwipe}
      rightThreshold={80}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={remove}
    >
      <View testID="feed" className="border-b border-line bg-page py-1">
        <SwitchRow
          label={feed.title}
          value={feed.active}
          onChange={(active) => !isSwiping.current && updateFeed(feed.url, { active })}
        />
        <View className="flex-row items-center">
          <View className="flex-1">
            <Copy variant="small" tone="muted" numberOfLines={1}>
              {feed.url.replace(/^https?:\/\/([^/]*@)?/, "")}
            </Copy>
            {feed.lastError && (
              <Copy variant="small" tone="down">
                {t(`feeds.problem.${feed.lastError}`)}
              </Copy>
            )}
          </View>
          <IconButton
            icon="edit"
            tone="muted"
            label={t("feeds.rename", values)}
            onPress={() => setRenaming(true)}
          />
          <IconButton
            icon="trash"
            tone="muted"
            label={t("feeds.delete", values)}
            onPress={remove}
          />
        </View>
      </View>
    </Swipeable>
  );
}
