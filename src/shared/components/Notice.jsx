import Button from "./Button";
import Card from "./Card";
import Copy from "./Copy";

/** An empty or failed state, with what to do next. */
export default function Notice({ message, action, onPress, ...rest }) {
  return (
    <Card className="gap-3" {...rest}>
      <Copy tone="muted">{message}</Copy>
      {action && <Button kind="outline" label={action} onPress={onPress} />}
    </Card>
  );
}
