import { RefreshControl, StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Stack';
import { VirtualList } from '../../components/layout/VirtualList';
import { useAction } from '../../hooks/useAction';
import { useColors } from '../../hooks/useColors';
import { SPACE } from '../../theme/tokens';

/** The rows of a plan below its header. Pulling the list down loads the plan again. */
export function PlanList({ plan, header, ...listProps }) {
  const colors = useColors();
  const refresh = useAction(plan.query.retry);
  return (
    <VirtualList
      {...listProps}
      isCard
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
});
