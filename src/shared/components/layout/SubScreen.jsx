import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../i18n/LocaleProvider";
import IconButton from "../controls/IconButton";
import Header from "./Header";
import Screen from "./Screen";
import ScrollBody from "./ScrollBody";

/** A page that lies over the tabs, with the way back. */
export default function SubScreen({ title, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const back = (
    <IconButton icon="back" label={t("common.back")} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen alone>
      <Header title={title} leading={back} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
