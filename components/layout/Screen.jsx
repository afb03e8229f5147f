import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { MAX_CONTENT_WIDTH, SPACE } from '../../theme/tokens';
import { ConnectionBanner } from '../states/ConnectionBanner';
import { ScreenHeader } from './ScreenHeader';

/** Centres content at a readable width, inside the screen's margins. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
  gap: SPACE.md,
};

/** Returns the padding that keeps content clear of the home bar. The tab bar does that in a tab. */
export function useBottomPadding() {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return SPACE.lg + (isInTab ? 0 : insets.bottom);
}

/**
 * The frame of a screen: safe areas, connection banner, header, a fixed toolbar, scrolling content,
 * and a footer that stays above the keyboard. Pass isScrollable={false} around a VirtualList.
 */
export function Screen({ toolbar, footer, isScrollable = true, children, ...headerProps }) {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeArea = {
    paddingTop: insets.top + SPACE.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor }]}>
      <View style={[CONTENT_COLUMN_STYLE, styles.header]}>
        <ConnectionBanner />
        <ScreenHeader {...headerProps} />
        {toolbar}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + SPACE.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            CONTENT_COLUMN_STYLE,
            { paddingBottom: footer ? SPACE.lg : bottomPadding },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[CONTENT_COLUMN_STYLE, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomPadding - SPACE.lg }}
          style={{ backgroundColor }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[CONTENT_COLUMN_STYLE, styles.footer, { paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md, gap: SPACE.sm },
});
