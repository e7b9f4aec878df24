import { View } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ListRow from "~/components/ListRow";
import Section from "~/components/Section";
import SkeletonSection from "~/components/SkeletonSection";
import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";

import useAddressSearch from "./useAddressSearch";
import { formatSearchResult } from "./useSearchState";

const KIND_ICONS = {
  locality: "city-variant-outline",
  postcode: "mailbox-outline",
  street: "road-variant",
  address: "home-outline",
  coordinates: "crosshairs",
};

function getTitle({ isPending, isError, data }) {
  if (isPending) return t("placeEditor.search.searching");
  if (isError) return t("placeEditor.search.errorTitle");
  if (data.length === 0) return t("placeEditor.search.empty.title");
  return t("placeEditor.search.resultCount", { count: data.length });
}

export default function SearchResults({ text, onSelect, onCancel }) {
  const query = useAddressSearch(text);
  const title = getTitle(query);
  const mapAction = {
    label: t("placeEditor.search.useMap"),
    onPress: onCancel,
  };
  useAnnouncement(query.isPending ? null : title);

  if (query.isPending) return <SkeletonSection title={title} />;

  if (query.isError) {
    return (
      <View>
        <EmptyState
          icon="cloud-off-outline"
          title={title}
          body={t("common.unreachable")}
          action={{ label: t("common.retry"), onPress: () => query.refetch() }}
        />
        <Button mode="text" {...mapAction} />
      </View>
    );
  }

  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={title}
        body={t("placeEditor.search.empty.body")}
        action={mapAction}
      />
    );
  }

  return (
    <Section title={title}>
      {query.data.map((result, index) => (
        <ListRow
          key={index}
          icon={KIND_ICONS[result.kind]}
          title={result.name}
          description={result.region}
          aria-label={formatSearchResult(result)}
          accessibilityHint={t("placeEditor.search.resultHint")}
          onPress={() => onSelect(result)}
        />
      ))}
    </Section>
  );
}
