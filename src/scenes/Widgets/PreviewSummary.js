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
  return (
    <>
      <PreviewText variant="displaySmall" color={strike.color}>
        {strike.distance}
        <PreviewText variant="titleSmall" color={strike.color}>
          {` ${strike[size].suffix}`}
        </PreviewText>
      </PreviewText>
      <PreviewText>{strike[size].detail}</PreviewText>
      {hasAge && (
        <PreviewText>{formatAge(phoneTimeMs - strike.phoneTimeMs)}</PreviewText>
      )}
      {caveat && (
        <PreviewText variant="labelSmall" color={caveat.color}>
          {caveat.text}
        </PreviewText>
      )}
    </>
  );
}
