import { create } from "zustand";
import { View } from "../../../shared/components/basics/elements";
import Button from "../../../shared/components/controls/Button";
import Card from "../../../shared/components/basics/Card";
import Copy from "../../../shared/components/basics/Copy";
import Field from "../../../shared/components/controls/Field";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { MAX_FEED_NAME } from "../lib/customFeedRules";
import { describeProblem } from "../lib/feedProblems";
import { useFeedCheck } from "../queries/useFeedCheck";
import { addFeed } from "../stores/feedsStore";

// Outlives the screen, so that going back loses nothing that was typed.
const useDraft = create(() => ({ address: "", name: "" }));

function Found({ title }) {
  const { t } = useLocale();
  useAnnouncement(`${t("feeds.found")}: ${title}`);
  return (
    <Card role="status">
      <Copy variant="small" tone="muted">
        {t("feeds.found")}
      </Copy>
      <Copy variant="heading">{title}</Copy>
    </Card>
  );
}

export default function AddFeedForm() {
  const locale = useLocale();
  const { t } = locale;
  const { address, name } = useDraft();
  const check = useFeedCheck();
  const verdict = check.data ?? {};
  const { feed } = verdict;

  const changeAddress = (text) => {
    useDraft.setState({ address: text });
    check.reset();
  };
  const save = () => {
    const obstacle = addFeed({ ...feed, title: name.trim() || feed.title });
    // An Undo has changed the list since the check, which will now say what is in the way.
    if (obstacle) return check.mutate(address);
    check.reset();
    useDraft.setState(useDraft.getInitialState());
  };
  const submit = feed ? save : () => check.isPending || check.mutate(address);

  return (
    <View className="gap-3">
      <Field
        label={t("feeds.address")}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submit}
        error={verdict.problem && describeProblem(verdict, locale)}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field
        label={t("feeds.optionalName")}
        value={name}
        onChangeText={(text) => useDraft.setState({ name: text })}
        onSubmitEditing={submit}
        maxLength={MAX_FEED_NAME}
      />
      {feed && <Found title={feed.title} />}
      <Button
        label={t(feed ? "common.save" : check.isPending ? "feeds.checking" : "feeds.add")}
        disabled={check.isPending}
        onPress={submit}
      />
    </View>
  );
}
