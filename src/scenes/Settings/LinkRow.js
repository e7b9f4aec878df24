import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";

/** A row that opens a screen or a sheet, with an optional current `value`. */
export default function LinkRow({ value, ...props }) {
  const trailing = (
    <>
      {value && <Text color="onSurfaceVariant">{value}</Text>}
      <Icon name="chevron-right" size={20} />
    </>
  );
  return <ListRow trailing={trailing} {...props} />;
}
