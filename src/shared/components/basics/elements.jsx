export { Pressable, Text, View } from "react-native";
export { Circle, G, Path, Svg } from "react-native-svg";
