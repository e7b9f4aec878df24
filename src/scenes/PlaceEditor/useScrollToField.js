import { useRef } from "react";

/**
 * Keeps a focused field visible when the keyboard shrinks its scroll view,
 * which iOS does not do. The field must be a direct child of that view.
 */
export default function useScrollToField() {
  const scrollViewRef = useRef(null);
  const fieldTopRef = useRef(0);
  const isFocusedRef = useRef(false);

  function scrollToField() {
    if (!isFocusedRef.current) return;
    scrollViewRef.current.scrollTo({ y: fieldTopRef.current, animated: false });
  }

  function handleFieldLayout({ nativeEvent }) {
    fieldTopRef.current = nativeEvent.layout.y;
  }

  function handleFocusChange(isFocused) {
    isFocusedRef.current = isFocused;
    scrollToField();
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToField },
    fieldProps: {
      onLayout: handleFieldLayout,
      onFocusChange: handleFocusChange,
    },
  };
}
