import { useAnnouncement } from "../../hooks/useAnnouncement";
import Copy from "./Copy";

/** Text that a screen reader says as it appears: a result, or with `role="alert"` an error. */
export default function Announced({ role = "status", children, ...rest }) {
  useAnnouncement(children);
  return (
    <Copy role={role} {...rest}>
      {children}
    </Copy>
  );
}
