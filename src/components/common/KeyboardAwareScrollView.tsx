import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { FocusedFieldContext, type FocusedField } from '../../context/FocusedFieldContext';

/** Leaves room for a field's label above it and its message below it. */
const FIELD_MARGIN = 32;

/** Keeps the focused TextField in view. iOS does not when the keyboard shrinks a scroll view. */
export function KeyboardAwareScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const fieldRef = useRef<FocusedField | null>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  const scrollToField = useCallback(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const { offsetY, height } = viewportRef.current;
      const minOffsetY = top + fieldHeight + FIELD_MARGIN - height;
      const maxOffsetY = top - FIELD_MARGIN;
      const y = Math.max(0, minOffsetY, Math.min(offsetY, maxOffsetY));
      if (y !== offsetY) {
        scrollViewRef.current?.scrollTo({ y });
      }
    });
  }, []);

  const setFocusedField = useCallback(
    (field: FocusedField | null) => {
      fieldRef.current = field;
      scrollToField();
    },
    [scrollToField],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [scrollToField]);

  return (
    <FocusedFieldContext.Provider value={setFocusedField}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        ref={scrollViewRef}
        innerViewRef={contentRef}
        onScroll={event => {
          viewportRef.current.offsetY = event.nativeEvent.contentOffset.y;
          props.onScroll?.(event);
        }}
        onLayout={event => {
          viewportRef.current.height = event.nativeEvent.layout.height;
          scrollToField();
          props.onLayout?.(event);
        }}
        onContentSizeChange={(width, height) => {
          scrollToField();
          props.onContentSizeChange?.(width, height);
        }}
      />
    </FocusedFieldContext.Provider>
  );
}
