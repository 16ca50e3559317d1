import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { BackHandler } from "react-native";
import { WebView } from "react-native-webview";
import * as v from "valibot";
import { webUrl } from "../../../../contract/records/fields";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import IconButton from "../../../shared/components/controls/IconButton";
import Notice from "../../../shared/components/dataState/Notice";
import Screen from "../../../shared/components/layout/Screen";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

const isWebPage = (url) => /^https?:\/\//i.test(url);
// Pages build their embeds in about:blank frames. Only iOS says which frame asks.
const mayLoad = ({ url, isTopFrame }) => isTopFrame === false || isWebPage(url);

function PageFailed({ onRetry }) {
  const { t } = useLocale();
  const message = t("news.pageFailed");
  useAnnouncement(message);
  return (
    <View className="absolute inset-0 bg-page p-margin">
      <Notice message={message} action={t("common.retry")} onPress={onRetry} />
    </View>
  );
}

export default function ArticleScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { link } = useRoute().params;
  const browser = useRef(null);
  const [page, setPage] = useState({ url: link, canGoBack: false });
  const [progress, setProgress] = useState(0);

  const goBack = useCallback(() => {
    if (page.canGoBack) browser.current.goBack();
    else navigation.goBack();
    return true;
  }, [page.canGoBack, navigation]);
  useFocusEffect(
    useCallback(() => BackHandler.addEventListener("hardwareBackPress", goBack).remove, [goBack]),
  );

  // Left alone, Android loads a link to a new window in a hidden browser that has no guard.
  const openHere = (url) => {
    if (isWebPage(url)) browser.current.injectJavaScript(`location.assign(${JSON.stringify(url)})`);
  };

  return (
    <Screen alone>
      <View className="flex-row items-center px-2">
        <IconButton icon="back" label={t("common.back")} onPress={goBack} />
        <Copy variant="label" numberOfLines={1} ellipsizeMode="head" className="flex-1 text-center">
          {isWebPage(page.url) ? new URL(page.url).hostname : ""}
        </Copy>
        <IconButton icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />
      </View>
      <View className="h-0.5 bg-line">
        {progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label={t("common.loading")}
            aria-valuenow={Math.round(progress * 100)}
            className="h-0.5 bg-accent"
            style={{ width: `${progress * 100}%` }}
          />
        )}
      </View>
      {v.is(webUrl, link) && (
        <WebView
          ref={browser}
          testID="article-browser"
          source={{ uri: link }}
          // What the whitelist refuses, the library hands to other apps. So all passes it, and is refused here.
          originWhitelist={["*"]}
          onShouldStartLoadWithRequest={mayLoad}
          onOpenWindow={({ nativeEvent }) => openHere(nativeEvent.targetUrl)}
          onNavigationStateChange={setPage}
          onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
          renderError={() => <PageFailed onRetry={() => browser.current?.reload()} />}
          thirdPartyCookiesEnabled={false}
          allowsBackForwardNavigationGestures
        />
      )}
    </Screen>
  );
}
