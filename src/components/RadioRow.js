import Icon from "./Icon";
import ListRow from "./ListRow";

/** One choice of a radio group. Takes the props of `ListRow`. */
export default function RadioRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          color={isSelected ? "primary" : "outline"}
        />
      }
      {...props}
    />
  );
}
