import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';
import {FormScrollContext} from '../../../context/FormScrollContext';
import {styles} from './styles';

type Props = {children: ReactNode; contentStyle?: StyleProp<ViewStyle>};

// Leaves room for the field's error message.
const INPUT_MARGIN = 40;

/** A scroll view inside a KeyboardAvoidingView. It keeps the focused input and new errors in view. */
export default function FormScrollView({children, contentStyle}: Props): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);

  const scrollIntoView = useCallback((view: ComponentRef<typeof View> | null): void => {
    if (!contentRef.current) {
      return;
    }
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const visibleTop = scrollOffsetRef.current;
      if (top < visibleTop || top + height > visibleTop + viewportHeightRef.current) {
        // Centred, so that the field above an error is visible too.
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top + (height - viewportHeightRef.current) / 2),
        });
      }
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top + height + INPUT_MARGIN - viewportHeightRef.current),
        });
      },
    );
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}>
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <FormScrollContext value={scrollIntoView}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}
