import { useState } from "react";
import { View } from "react-native";
import { MAX_CUSTOM_FEEDS, MAX_URL_LENGTH } from "../../../../contract/limits";
import Button from "../../../shared/components/controls/Button";
import Card from "../../../shared/components/basics/Card";
import Copy from "../../../shared/components/basics/Copy";
import Field from "../../../shared/components/controls/Field";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { MAX_FEED_NAME } from "../lib/customFeedRules";
import { useFeedCheck } from "../queries/useFeedCheck";
import { saveFeed } from "../stores/feedsStore";

export default function AddFeedForm() {
  const { t, number } = useLocale();
  const [address, setAddress] = useState("");
  const [name, setName] = useState("");
  const check = useFeedCheck();
  const { url, title, fetchedAt, problem } = check.data ?? {};

  const changeAddress = (text) => {
    setAddress(text);
    check.reset();
  };
  const save = () => {
    saveFeed({
      id: Date.now().toString(36),
      url,
      title: name.trim() || title,
      active: true,
      addedAt: new Date().toISOString(),
      lastFetchedAt: fetchedAt,
      lastError: null,
    });
    changeAddress("");
    setName("");
  };
  const submit = url ? save : () => check.mutate(address);
  const limits = { feeds: MAX_CUSTOM_FEEDS, length: number(MAX_URL_LENGTH) };

  return (
    <View className="gap-3">
      <Field
        label={t("feeds.address")}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submit}
        error={problem && t(`feeds.problem.${problem}`, limits)}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field
        label={t("feeds.optionalName")}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        maxLength={MAX_FEED_NAME}
      />
      {url && (
        <Card role="status">
          <Copy variant="small" tone="muted">
            {t("feeds.found")}
          </Copy>
          <Copy variant="heading">{title}</Copy>
        </Card>
      )}
      <Button
        label={t(url ? "common.save" : check.isPending ? "feeds.checking" : "feeds.add")}
        disabled={check.isPending}
        onPress={submit}
      />
    </View>
  );
}
