import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { useSheetRegistration } from '../../hooks/useOpenSheets';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACE } from '../../theme/tokens';
import { ControlFillContext } from '../controls/controlFill';
import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Stack';
import { SheetScrollView } from './SheetScrollView';

/** The latest subscriber gets the button first, so a render must not subscribe again. */
function useHardwareBack(onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function SheetHeader({ title, subtitle, leading, onClose }) {
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} style={styles.header}>
        <View style={[styles.handle, { backgroundColor: useColors().offline }]} />
        <Row>
          {leading}
          <Column gap="xxs" isFlexible>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
            ) : null}
          </Column>
        </Row>
      </View>
    </GestureDetector>
  );
}

function SheetPanel({ isScrollable = true, children, ...headerProps }) {
  const { onClose } = headerProps;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + SPACE.lg }];
  useHardwareBack(onClose);
  useSheetRegistration();

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.positioner, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <Animated.View
          // SlideInDown ends at the position of the first layout, even if the height has changed.
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          style={[styles.panel, { backgroundColor: colors.surface }]}
        >
          <SheetHeader {...headerProps} />
          <ControlFillContext value="background">
            {isScrollable ? (
              <SheetScrollView contentContainerStyle={contentStyle}>{children}</SheetScrollView>
            ) : (
              <View style={[contentStyle, styles.shrinkable]}>{children}</View>
            )}
          </ControlFillContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. The backdrop, a downward swipe on the header
 * and Android's back button call onClose. Its children render outside the screen's route.
 */
export function Sheet(props) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  positioner: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.md },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADIUS.pill, opacity: 0.4 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
