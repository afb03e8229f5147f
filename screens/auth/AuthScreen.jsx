import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../../components/controls/RoundButton';
import { AppText } from '../../components/display/AppText';
import { Hero } from '../../components/display/Hero';
import { CONTENT_COLUMN_STYLE } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { useColors } from '../../hooks/useColors';
import { HERO_COLORS } from '../../theme/heroColors';
import { SPACE } from '../../theme/tokens';

/** The illustration's share of the window's height. */
const HERO_HEIGHT_RATIOS = { tall: 0.28, short: 0.19 };
const MIN_TALL_HERO_WINDOW_HEIGHT = 700;

/** Leaves room above the keyboard for the next field and the submit button. */
const KEYBOARD_OFFSET = 180;

/** The frame of the screens before Home: the illustration, a title, a form and a footer. */
export function AuthScreen({ title, subtitle, isHeroShort, onBack, footer, children }) {
  const backgroundColor = useColors().background;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const heroSize = isHeroShort || height < MIN_TALL_HERO_WINDOW_HEIGHT ? 'short' : 'tall';

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View style={{ height: insets.top, backgroundColor: HERO_COLORS.zenith }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.growing}
      >
        <Hero width={width} height={Math.round(height * HERO_HEIGHT_RATIOS[heroSize])} />
        {onBack ? (
          <View style={styles.back}>
            <RoundButton kind="hero" icon="chevron-left" label="Back" onPress={onBack} />
          </View>
        ) : null}
        <View
          style={[
            CONTENT_COLUMN_STYLE,
            styles.growing,
            { paddingBottom: insets.bottom + SPACE.sm },
          ]}
        >
          <Column gap="xs" style={styles.titles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textMuted">{subtitle}</AppText>
          </Column>
          {children}
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  growing: { flexGrow: 1 },
  back: { position: 'absolute', top: SPACE.md, left: SPACE.lg },
  titles: { paddingVertical: SPACE.sm },
  footer: { marginTop: 'auto' },
});
