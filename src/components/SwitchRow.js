import ListRow from "./ListRow";
import SwitchIndicator from "./SwitchIndicator";

/** A row that toggles as a whole. Takes the props of `ListRow`. */
export default function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      accessibilityHint={props.description}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...props}
    />
  );
}
