import { loadAsync } from "expo-font";

export const loadFonts = () =>
  loadAsync({
    PretendardRegular: require("pretendard-std/dist/public/static/PretendardStd-Regular.otf"),
    PretendardMedium: require("pretendard-std/dist/public/static/PretendardStd-Medium.otf"),
    PretendardSemiBold: require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
    PretendardBold: require("pretendard-std/dist/public/static/PretendardStd-Bold.otf"),
  });
