import Section from "../../../shared/components/layout/Section";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { usePreview } from "../hooks/usePreview";
import { useDueWords } from "../hooks/useUpcoming";
import Banner from "./Banner";

function TitledBanner({ label, wall, text: { title, body }, testID }) {
  return (
    <Section title={label}>
      <Banner {...{ label, wall, title, body, testID }} />
    </Section>
  );
}

/** The next morning's `entry` as it stands scheduled, and as a refresh would enrich it. */
export default function Preview({ entry }) {
  const { t } = useLocale();
  const due = useDueWords(entry);
  const refreshed = usePreview(entry);
  return (
    <>
      <TitledBanner label={due} wall={entry.wall} text={entry} testID="notification-preview" />
      {refreshed && (
        <TitledBanner
          label={t("notifications.refreshed")}
          wall={entry.wall}
          text={refreshed}
          testID="notification-refreshed"
        />
      )}
    </>
  );
}
