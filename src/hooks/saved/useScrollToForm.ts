import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds the fields, which must be a direct child of the scroll view. */
  handleFormLayout(event: LayoutChangeEvent): void;
}

/** Scrolls a form in the middle of a page to the top when the keyboard would cover it. */
export function useScrollToForm(): FormScroll {
  const scrollRef = useRef<ScrollView>(null);
  const formTopRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: formTopRef.current }),
    );
    return () => subscription.remove();
  }, []);

  function handleFormLayout({ nativeEvent }: LayoutChangeEvent): void {
    formTopRef.current = nativeEvent.layout.y;
  }

  return { scrollRef, handleFormLayout };
}
