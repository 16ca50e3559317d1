import { KeyboardAvoidingView, Platform } from "react-native";

const FILL = { flex: 1 };

/**
 * Ends where Android's keyboard begins, since an edge-to-edge window is not resized for it. It must
 * start at the window's top. On iOS each scroll view makes room by itself.
 */
export default function AboveKeyboard({ children }) {
  if (Platform.OS !== "android") return children;
  return (
    <KeyboardAvoidingView testID="above-keyboard" behavior="padding" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
