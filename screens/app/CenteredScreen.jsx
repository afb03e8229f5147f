import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE } from '../../components/layout/Screen';
import { useColors } from '../../hooks/useColors';

/** A frame without a header, which needs neither a navigator nor an organisation. */
export function CenteredScreen({ children }) {
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: useColors().background }]}>
      <ScrollView contentContainerStyle={[CONTENT_COLUMN_STYLE, styles.content]}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
