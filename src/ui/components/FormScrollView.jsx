import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Space below the focused input for its error text or its button.
const INPUT_CLEARANCE = 96;

/** A scroll view that keeps its focused input in the area that the keyboard leaves visible. */
const FormScrollView = ({ ref, ...props }) => {
  const scrollView = useRef(null);
  useImperativeHandle(ref, () => scrollView.current);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = () => {
    if (!Keyboard.isVisible()) {
      return;
    }
    // `measureLayout` does not call back for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const offset = top + height + INPUT_CLEARANCE - viewport.current.height;
        if (offset > viewport.current.offset) {
          scrollView.current?.scrollTo({ y: Math.min(offset, top) });
        }
      },
    );
  };

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      {...props}
    />
  );
};

export default FormScrollView;
