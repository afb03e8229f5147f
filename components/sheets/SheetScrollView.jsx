import { useEffect, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** The height of a field above its input, at the largest text size. */
const FIELD_LABEL_HEIGHT = 48;

/** Scrolls the focused field to the top once the keyboard has made the sheet shorter. */
export function SheetScrollView(scrollProps) {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!scrollView || !input) return;
      input.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
        scrollView.scrollTo({ y: Math.max(y - FIELD_LABEL_HEIGHT, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      bounces={false}
    />
  );
}
