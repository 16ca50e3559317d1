import Copy from "../../shared/components/basics/Copy";
import { View } from "../../shared/components/basics/elements";
import Icon from "../../shared/components/basics/Icon";
import Touch from "../../shared/components/basics/Touch";
import { useLocale } from "../../shared/i18n/LocaleProvider";
import { TABS } from "./tabTable";

export default function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();
  return (
    <View role="navigation" className="bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-[560px] flex-row self-center">
        {TABS.map(({ name, id }, index) => {
          const isActive = state.index === index;
          const tone = isActive ? "ink" : "muted";
          return (
            <Touch
              key={id}
              testID={`tab-${id}`}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              className="h-14 flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={id} tone={tone} filled={isActive} />
              {/* Five labels share the width, so they alone do not grow, as in the systems' own bars. */}
              <Copy variant="tab" tone={tone} allowFontScaling={false}>
                {t(`tabs.${id}`)}
              </Copy>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
