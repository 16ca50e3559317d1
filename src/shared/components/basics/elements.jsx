export { Pressable, Text, View } from "react-native";
export { Circle, G, Line, Path, Svg } from "react-native-svg";
