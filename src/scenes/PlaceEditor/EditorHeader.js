import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import BackHeader from "~/components/BackHeader";
import ConfirmDialog from "~/components/ConfirmDialog";
import IconButton from "~/components/IconButton";
import useAndroidBack from "~/components/useAndroidBack";
import { t } from "~/i18n";
import { removePlace } from "~/stores/places";

function getTitle(place) {
  if (!place) return t("placeEditor.newTitle");
  return place.kind === "saved" ? t("placeEditor.editTitle") : place.name;
}

/** The title, with the close and delete actions and their confirmations. */
export default function EditorHeader({ place, isDirty, search, onDiscard }) {
  const navigation = useNavigation();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  function openDialog(name) {
    Keyboard.dismiss();
    setDialogName(name);
  }

  function handleDiscard() {
    onDiscard();
    navigation.goBack();
  }

  function handleClose() {
    if (isDirty) openDialog("discard");
    else navigation.goBack();
  }

  useAndroidBack(search.isActive ? search.clearText : handleClose);

  const deleteButton = place?.kind === "saved" && (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label={t("placeEditor.delete.action")}
      onPress={() => openDialog("delete")}
      style={styles.deleteButton}
    />
  );

  return (
    <>
      <BackHeader
        isModal
        title={getTitle(place)}
        trailing={deleteButton}
        onBack={handleClose}
      />
      {dialogName === "discard" && (
        <ConfirmDialog
          title={t("placeEditor.discard.title")}
          body={t("placeEditor.discard.body")}
          confirmLabel={t("placeEditor.discard.confirm")}
          cancelLabel={t("placeEditor.discard.cancel")}
          onConfirm={handleDiscard}
          onCancel={closeDialog}
        />
      )}
      {dialogName === "delete" && (
        <ConfirmDialog
          title={t("placeEditor.delete.title", { name: place.name })}
          body={t("placeEditor.delete.body")}
          confirmLabel={t("placeEditor.delete.confirm")}
          onConfirm={() => removePlace(place.id)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginRight: -12 } });
