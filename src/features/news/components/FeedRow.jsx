import { useRef, useState } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Field from "../../../shared/components/controls/Field";
import { Swipeable } from "../../../shared/components/gestures";
import Icon from "../../../shared/components/basics/Icon";
import IconButton from "../../../shared/components/controls/IconButton";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { MAX_FEED_NAME } from "../lib/customFeedRules";
import { deleteWithUndo } from "../lib/deleteWithUndo";
import { describeProblem } from "../lib/feedProblems";
import { updateFeed } from "../stores/feedsStore";

const BehindSwipe = () => (
  <View aria-hidden className="w-28 items-center justify-center bg-down">
    <Icon name="trash" tone="page" />
  </View>
);

function Rename({ feed, onDone }) {
  const { t } = useLocale();
  const [oldTitle] = useState(feed.title);
  return (
    <View className="flex-row items-end gap-1 py-2">
      <View className="flex-1">
        <Field
          label={t("feeds.name")}
          defaultValue={oldTitle}
          placeholder={oldTitle}
          // Saved as it is typed, so leaving the screen loses nothing.
          onChangeText={(text) => updateFeed(feed.url, { title: text.trim() || oldTitle })}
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
  const locale = useLocale();
  const { t } = locale;
  const [isRenaming, setRenaming] = useState(false);
  // On web the end of a swipe also clicks what lies under the pointer.
  const isSwiping = useRef(false);
  const remove = () => deleteWithUndo(feed);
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
          <Copy variant="small" tone="muted" numberOfLines={1} className="flex-1">
            {feed.url.replace(/^https?:\/\/([^/]*@)?/, "")}
          </Copy>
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
        {feed.lastError && (
          <Copy variant="small" tone="down" className="pb-2">
            {describeProblem({ problem: feed.lastError, cause: feed.lastCause }, locale)}
          </Copy>
        )}
      </View>
    </Swipeable>
  );
}
