import { Text } from "./elements";

const VARIANTS = {
  figure: "font-bold text-figure",
  display: "font-bold text-display",
  title: "font-bold text-title",
  heading: "font-semibold text-body",
  lead: "font-medium text-body",
  body: "font-regular text-body",
  label: "font-semibold text-small",
  small: "font-regular text-small",
  caption: "font-medium text-caption",
  tab: "font-medium text-tab",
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
