import { useState } from "react";

import IconButton from "~/components/IconButton";
import StrikeKeySheet from "~/components/StrikeKeySheet";
import { t } from "~/i18n";

export default function KeyButton({ onOpen }) {
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    setIsOpen(true);
    onOpen();
  }

  return (
    <>
      <IconButton
        icon="information-outline"
        color="primary"
        label={t("common.key.title")}
        onPress={handlePress}
      />
      {isOpen && <StrikeKeySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
