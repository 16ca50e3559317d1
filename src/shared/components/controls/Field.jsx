import { TextInput } from "react-native";
import { useTheme } from "../../styles/ThemeProvider";
import Announced from "../basics/Announced";
import Copy from "../basics/Copy";
import { View } from "../basics/elements";

export default function Field({ label, error, ...rest }) {
  const { palette, scheme } = useTheme();
  return (
    <View className="gap-1.5">
      <Copy variant="small" tone="muted">
        {label}
      </Copy>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        keyboardAppearance={scheme}
        className={`min-h-12 rounded-button border px-4 font-regular text-[1rem] text-ink ${error ? "border-down" : "border-faint"}`}
        {...rest}
      />
      {error ? (
        <Announced role="alert" variant="small" tone="down">
          {error}
        </Announced>
      ) : null}
    </View>
  );
}
