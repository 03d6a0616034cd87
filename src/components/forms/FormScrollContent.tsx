import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import {
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

import { ScrollContent } from '../ui/ScrollContent';

const LABEL_CLEARANCE = 48;

/** When the keyboard opens, scrolls the focused field to the top, so that its button is in view. */
export function FormScrollContent(scrollProps: ScrollViewProps): ReactElement {
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;

  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
      ),
    );
    return () => subscription.remove();
  }, [isFocused]);

  return <ScrollContent {...scrollProps} ref={scrollRef} innerViewRef={contentRef} />;
}
