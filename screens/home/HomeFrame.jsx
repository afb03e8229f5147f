import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Hero } from '../../components/display/Hero';
import { CONTENT_COLUMN_STYLE } from '../../components/layout/Screen';
import { ConnectionBanner } from '../../components/states/ConnectionBanner';
import { useColors } from '../../hooks/useColors';
import { HERO_COLORS } from '../../theme/heroColors';
import { MOTION_DURATION_MS, SPACE } from '../../theme/tokens';

/** The height of the picture below the header, and how far the first cards overlap it. */
const HORIZON_HEIGHT = 84;
const CARD_OVERLAP = 8;
const INITIAL_HEADER_HEIGHT = 141;

/** Scrolls header over the dusk picture, and children below it. */
export function HomeFrame({ header, children }) {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const scrollRef = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPastHero, setIsPastHero] = useState(false);
  const paddingTop = insets.top + SPACE.sm;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const statusBarStyle = {
    height: insets.top,
    opacity: isScrolled ? 1 : 0,
    backgroundColor: isPastHero ? backgroundColor : HERO_COLORS.zenith,
    transitionProperty: ['opacity', 'backgroundColor'],
    transitionDuration: MOTION_DURATION_MS,
  };
  useScrollToTop(scrollRef);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsScrolled(contentOffset.y > SPACE.sm);
    setIsPastHero(contentOffset.y > headerHeight + HORIZON_HEIGHT - CARD_OVERLAP);
  }

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      {isFocused && !isPastHero ? <StatusBar style="light" /> : null}
      <ScrollView ref={scrollRef} scrollEventThrottle={16} onScroll={handleScroll}>
        <View style={[styles.sky, { top: -height, height }]} />
        <View style={[styles.hero, sideInsets, { paddingTop }]}>
          <View style={StyleSheet.absoluteFill}>
            <Hero width={width} height={paddingTop + headerHeight + HORIZON_HEIGHT} />
          </View>
          <View
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            style={CONTENT_COLUMN_STYLE}
          >
            <ConnectionBanner />
            {header}
          </View>
        </View>
        <View style={[styles.content, sideInsets]}>
          <View style={CONTENT_COLUMN_STYLE}>{children}</View>
        </View>
      </ScrollView>
      <Animated.View style={[styles.sky, statusBarStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sky: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: HERO_COLORS.zenith },
  hero: { paddingBottom: HORIZON_HEIGHT },
  content: { marginTop: -CARD_OVERLAP, paddingBottom: SPACE.lg },
});
