import { Keyboard } from "react-native";

import Screen from "~/components/Screen";

import EditorHeader from "./EditorHeader";
import NameField from "./NameField";
import RadiusField from "./RadiusField";
import RadiusPreview from "./RadiusPreview";
import SaveFooter from "./SaveFooter";
import SearchField from "./SearchField";
import SearchResults from "./SearchResults";
import useDraft from "./useDraft";
import useNameSuggestion from "./useNameSuggestion";
import usePlaceForm from "./usePlaceForm";
import useSavePlace from "./useSavePlace";
import useScrollToField from "./useScrollToField";
import useSearchState from "./useSearchState";

/** Edits `place`, or a new place without it. My Location has only a radius. */
export default function PlaceForm({ place, initialPosition }) {
  const { form, position, name, radius } = usePlaceForm(place, initialPosition);
  const { errors, isDirty } = form.formState;
  const search = useSearchState();
  const discardDraft = useDraft(form, place?.id, initialPosition);
  const savePlace = useSavePlace(place, discardDraft);
  const { scrollViewProps, fieldProps } = useScrollToField();
  const kind = place?.kind ?? "saved";
  const isSavedKind = kind === "saved";

  useNameSuggestion({
    form,
    isEnabled: !place,
    position: position.value,
    searchResult: search.result,
  });

  function handleSelectResult(result) {
    Keyboard.dismiss();
    search.selectResult(result);
    position.onChange({ lat: result.lat, lon: result.lon });
  }

  function handleMovePin(point) {
    search.clearText();
    position.onChange(point);
  }

  const header = (
    <EditorHeader
      place={place}
      isDirty={isDirty}
      search={search}
      onDiscard={discardDraft}
    />
  );
  const footer = !search.isActive && (
    <SaveFooter
      isNew={!place}
      position={position.value}
      radius={radius.value}
      errorMessage={errors.position?.message}
      onSave={form.handleSubmit(savePlace)}
    />
  );

  return (
    <Screen header={header} footer={footer} {...scrollViewProps}>
      {isSavedKind && <SearchField positionField={position} search={search} />}
      {search.isActive ? (
        <SearchResults
          text={search.text}
          onSelect={handleSelectResult}
          onCancel={search.clearText}
        />
      ) : (
        <>
          <RadiusPreview
            kind={kind}
            position={position.value}
            radius={radius.value}
            onMove={isSavedKind ? handleMovePin : undefined}
          />
          {isSavedKind && (
            <NameField
              field={name}
              errorMessage={errors.name?.message}
              {...fieldProps}
            />
          )}
          <RadiusField field={radius} />
        </>
      )}
    </Screen>
  );
}
