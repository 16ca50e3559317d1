import Row from "./Row";
import TimePicker from "./TimePicker";

export default function TimeRow({ label, value, onChange }) {
  return (
    <Row label={label}>
      <TimePicker label={label} value={value} onChange={onChange} />
    </Row>
  );
}
