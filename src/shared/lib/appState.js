import { AppState } from "react-native";

function onState(wanted, listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const onForeground = (listener) => onState("active", listener);

export const onBackground = (listener) => onState("background", listener);

export const isInFront = () => AppState.currentState !== "background";
