import Caption from "~/components/Caption";
import Card from "~/components/Card";
import Text from "~/components/Text";

import PermissionsSection from "../DevPanel/PermissionsSection";
import { useFakeSystemStore } from "../fakes/system";
import OverlayScreen from "../shell/OverlayScreen";

function closeScreens() {
  useFakeSystemStore.setState({ settingsOpenCount: 0, sharedText: null });
}

/** Shows what the app has asked the fake system service to open. */
export default function SystemScreens() {
  const { settingsOpenCount, sharedText } = useFakeSystemStore();

  return (
    <>
      {settingsOpenCount > 0 && (
        <OverlayScreen title="System settings" onClose={closeScreens}>
          <Caption>A phone opens its own settings for Nearbolt here.</Caption>
          <PermissionsSection />
        </OverlayScreen>
      )}
      {sharedText !== null && (
        <OverlayScreen title="Share sheet" onClose={closeScreens}>
          <Caption>A phone passes this text to its share sheet.</Caption>
          <Card>
            <Text selectable>{sharedText}</Text>
          </Card>
        </OverlayScreen>
      )}
    </>
  );
}
