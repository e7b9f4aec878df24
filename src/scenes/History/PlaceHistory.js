import Banner from "~/components/Banner";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import OutdatedLocationBanner from "~/containers/OutdatedLocationBanner";
import { t } from "~/i18n";
import { formatPastTime } from "~/i18n/formatTimes";

import HistorySkeleton from "./HistorySkeleton";
import PullToRefresh from "./PullToRefresh";
import Report from "./Report";
import useHistoryReport from "./useHistoryReport";

export default function PlaceHistory({ place, header, placePicker }) {
  const { report, hasFailed, nowMs, refreshReport } = useHistoryReport(place);
  const retryAction = { label: t("common.retry"), onPress: refreshReport };

  return (
    <Screen
      isTab
      testID="history"
      header={header}
      refreshControl={<PullToRefresh onRefresh={refreshReport} />}
    >
      {placePicker}
      {place.kind === "myLocation" && <OutdatedLocationBanner />}
      {!report && !hasFailed && <HistorySkeleton />}
      {!report && hasFailed && (
        <Card>
          <EmptyState
            icon="cloud-off-outline"
            title={t("history.error.title")}
            body={t("common.unreachable")}
            action={retryAction}
          />
        </Card>
      )}
      {report && hasFailed && (
        <Banner
          icon="cloud-off-outline"
          message={t("history.refreshFailed", {
            time: formatPastTime(report.receivedAtMs, nowMs),
          })}
          action={retryAction}
        />
      )}
      {report && (
        <Report key={place.id} report={report} place={place} nowMs={nowMs} />
      )}
    </Screen>
  );
}
