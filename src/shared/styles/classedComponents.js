// Stands in for NativeWind's own list (see metro.config.js), which loads every component of
// React Native at start-up. Any other that takes `className` is registered where it is used.
import { cssInterop } from "nativewind";
import { Pressable, Text, View } from "react-native";

for (const component of [Pressable, Text, View]) cssInterop(component, { className: "style" });
