import EmptyState from "~/components/EmptyState";
import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";

/** `loadStatus` is "failed", or "expired" when the strikes have been deleted. */
export default function LoadError({ loadStatus, hasFreeReplay, onRetry }) {
  const isExpired = loadStatus === "expired";
  const title = t(`replay.${loadStatus}.title`);
  const reason = t(isExpired ? "replay.expired.body" : "common.unreachable");
  useAnnouncement(title);

  return (
    <EmptyState
      icon={isExpired ? "calendar-remove-outline" : "cloud-off-outline"}
      title={title}
      body={hasFreeReplay ? t("replay.notSpent", { reason }) : reason}
      action={isExpired ? null : { label: t("common.retry"), onPress: onRetry }}
    />
  );
}
