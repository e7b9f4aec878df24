import Caption from "~/components/Caption";

/** Text of a fixed size, as in the widget that the preview depicts. */
export default function PreviewText(props) {
  return <Caption allowFontScaling={false} {...props} />;
}
