import { StyleSheet, View } from "react-native";

import EmptyState from "~/components/EmptyState";
import SkeletonSection from "~/components/SkeletonSection";
import { t } from "~/i18n";

import EventList from "./EventList";

export default function LogContent({ query }) {
  if (query.isPending) return <SkeletonSection title={t("alertLog.loading")} />;

  if (query.isError) {
    return (
      <View style={styles.centered}>
        <EmptyState
          icon="cloud-off-outline"
          title={t("alertLog.errorTitle")}
          body={t("common.unreachable")}
          action={{
            label: t("common.retry"),
            isLoading: query.isFetching,
            onPress: () => query.refetch(),
          }}
        />
      </View>
    );
  }

  if (query.data.length === 0) {
    return (
      <View style={styles.centered}>
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t("alertLog.empty.title")}
          body={t("alertLog.empty.body")}
        />
      </View>
    );
  }

  return <EventList events={query.data} />;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: "center" },
});
