import { TextWidget } from "react-native-android-widget";

export default function Label({
  text,
  color,
  fontSize = 12,
  fontWeight = "normal",
  maxLines = 1,
  style,
}) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget is a bitmap of fixed size. Larger text would push the radius
      // out of it and leave only "No strikes".
      allowFontScaling={false}
      style={{ color, fontSize, fontWeight, ...style }}
    />
  );
}
