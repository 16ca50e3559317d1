import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "../../i18n/LocaleProvider";
import { ThemeSurface } from "../../styles/ThemeProvider";
import { View } from "../basics/elements";
import AboveKeyboard from "../layout/AboveKeyboard";
import Header from "../layout/Header";
import IconButton from "../controls/IconButton";

const SNAP_POINTS = ["88%"];

// The close button is the accessible way out, so the library's English-only labels stay silent.
const Backdrop = (props) => (
  <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  </View>
);

const Background = ({ style }) => (
  <View pointerEvents="none" style={style} className="rounded-t-chip bg-page" />
);

const Handle = () => <View className="mb-1 mt-3 h-1.5 w-28 self-center rounded-full bg-line" />;

/** Open while mounted. */
export default function Sheet({ title, onClose, scrolls = true, children }) {
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeSurface>
          <AboveKeyboard>
            {/* Takes the first focus, for which a browser would scroll to the sheet still off screen. */}
            <View tabIndex={-1} />
            <BottomSheet
              snapPoints={SNAP_POINTS}
              topInset={top}
              enableDynamicSizing={false}
              enablePanDownToClose
              enableContentPanningGesture={scrolls}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              onClose={onClose}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={Handle}
            >
              <View
                className="w-full max-w-[560px] flex-1 self-center"
                style={{ paddingBottom: bottom }}
              >
                <Header title={title}>
                  <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                </Header>
                {scrolls ? (
                  <BottomSheetScrollView
                    keyboardShouldPersistTaps="handled"
                    automaticallyAdjustKeyboardInsets
                    // Lets a keyboard scroll a sheet that has no control in it.
                    tabIndex={0}
                  >
                    <View className="gap-5 px-margin pb-8">{children}</View>
                  </BottomSheetScrollView>
                ) : (
                  children
                )}
              </View>
            </BottomSheet>
          </AboveKeyboard>
        </ThemeSurface>
      </GestureHandlerRootView>
    </Modal>
  );
}
