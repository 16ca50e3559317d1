import { Text } from "react-native";

const VARIANTS = {
  figure: "font-loud text-figure",
  display: "font-loud text-display",
  title: "font-loud text-title",
  heading: "font-heavy text-body",
  lead: "font-strong text-body",
  body: "font-regular text-body",
  label: "font-heavy text-small",
  small: "font-regular text-small",
  caption: "font-strong text-caption",
  tab: "font-strong text-tab",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accent",
  onAccent: "text-onAccent",
  page: "text-page",
  up: "text-up",
  down: "text-down",
};

export default function Copy({ variant = "body", tone = "ink", className = "", ...rest }) {
  return <Text className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...rest} />;
}
