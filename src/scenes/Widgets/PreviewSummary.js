import { Platform } from "react-native";

import { formatAge } from "~/i18n/formatTimes";

import PreviewText from "./PreviewText";

export default function PreviewSummary({ view, size, phoneTimeMs }) {
  const { strike, message, caveat } = view;
  if (!strike) {
    return (
      <>
        <PreviewText variant="titleMedium" color="onSurface">
          {message.headline}
        </PreviewText>
        <PreviewText>{message.detail}</PreviewText>
      </>
    );
  }

  const hasAge = strike.phoneTimeMs !== undefined && Platform.OS !== "android";
  const age = hasAge && formatAge(phoneTimeMs - strike.phoneTimeMs);
  const detail = [strike[size].detail, age]
    .filter(Boolean)
    .join(size === "medium" ? " · " : "\n");

  return (
    <>
      <PreviewText variant="displaySmall" color={strike.color}>
        {strike.distance}
        <PreviewText variant="titleSmall" color={strike.color}>
          {` ${strike[size].suffix}`}
        </PreviewText>
      </PreviewText>
      <PreviewText>{detail}</PreviewText>
      {caveat && (
        <PreviewText variant="labelSmall" color={caveat.color}>
          {caveat.text}
        </PreviewText>
      )}
    </>
  );
}
