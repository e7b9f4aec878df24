import { useState } from "react";

export function formatSearchResult({ name, region }) {
  return [name, region].filter(Boolean).join(", ");
}

/** Holds the search field's text, and the result that the user selected for it. */
export default function useSearchState() {
  const [{ text, result }, setState] = useState({ text: "", result: null });

  return {
    text,
    result,
    isActive: text.trim() !== "" && result === null,
    setText: (newText) => setState({ text: newText, result: null }),
    clearText: () => setState({ text: "", result: null }),
    selectResult: (newResult) =>
      setState({ text: formatSearchResult(newResult), result: newResult }),
  };
}
