export { default as DraggableList } from "react-native-draggable-flatlist";
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
export { default as Swipeable } from "react-native-gesture-handler/ReanimatedSwipeable";
export { default as Sheet } from "./Sheet";
