import { type ComponentPropsWithRef, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

/** Also shows the error or the suggestions beneath the field. */
const MARGIN_BELOW_FIELD = 64;

type ScrollProps = Pick<
  ComponentPropsWithRef<typeof ScrollView>,
  'ref' | 'innerViewRef' | 'onLayout'
>;

/** Props for a scroll view that the keyboard shortens, which on iOS can hide the focused field. */
export function useScrollToFocusedField(): ScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const heightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      // The callback is not called for a field outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset = Math.min(top, top + height + MARGIN_BELOW_FIELD - heightRef.current);
          if (offset > 0) scrollRef.current?.scrollTo({ y: offset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    innerViewRef: contentRef as RefObject<View>,
    onLayout({ nativeEvent }) {
      heightRef.current = nativeEvent.layout.height;
    },
  };
}
