import Button from "../controls/Button";
import Card from "../basics/Card";
import Copy from "../basics/Copy";

/** An empty or failed state, with what to do next. */
export default function Notice({ message, action, onPress, ...rest }) {
  return (
    <Card className="gap-3" {...rest}>
      <Copy tone="muted">{message}</Copy>
      {action && <Button kind="outline" label={action} onPress={onPress} />}
    </Card>
  );
}
