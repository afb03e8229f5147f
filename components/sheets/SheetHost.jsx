import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useIsSheetOpen } from '../../hooks/useOpenSheets';

/** Draws sheets above children, and hides children from screen readers while one is open. */
export function SheetHost({ children }) {
  const isSheetOpen = useIsSheetOpen();
  return (
    <Portal.Host>
      <View
        collapsable={false}
        accessibilityElementsHidden={isSheetOpen}
        importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
