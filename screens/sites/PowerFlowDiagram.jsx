import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { formatPowerFlow } from '../../helpers/sites/powerFlow';
import {
  BUS_SIZE,
  DIAGRAM_HEIGHT,
  layOutPowerFlow,
  NODE_SIZE,
} from '../../helpers/sites/powerFlowLayout';
import { useColors } from '../../hooks/useColors';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { RADIUS, SPACE } from '../../theme/tokens';
import { PowerFlowLink } from './PowerFlowLink';

const NODE_BORDER_WIDTH = 2;

/** The diagram has a fixed size. The tiles below it repeat its figures at any text size. */
const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.15 };

function getNodeColor({ color, isStale }) {
  return isStale ? 'offline' : color;
}

/** Only a node that carries power or has a fault is outlined. */
function NodeCircle({ node }) {
  const colors = useColors();
  const color = getNodeColor(node);
  const borderColor = colors[node.direction || node.hasFault ? color : 'surface'];
  return (
    <View style={[styles.node, node.position, { borderColor, backgroundColor: colors.surface }]}>
      <IconTile isRound icon={node.icon} color={color} size={NODE_SIZE - 2 * NODE_BORDER_WIDTH} />
    </View>
  );
}

function NodeTexts({ node: { label, value, hasFault, isStale } }) {
  const freshColor = hasFault ? 'critical' : 'text';
  return (
    <>
      <AppText {...TEXT_PROPS} variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText {...TEXT_PROPS} variant="button" color={isStale ? 'textMuted' : freshColor}>
        {value}
      </AppText>
    </>
  );
}

function TextRow({ nodes, isValueFirst }) {
  return (
    <View style={styles.textRow}>
      {nodes.map((node) => (
        <View key={node.id} style={[styles.textColumn, isValueFirst && styles.valueFirst]}>
          <NodeTexts node={node} />
        </View>
      ))}
    </View>
  );
}

/** Draws flow, from buildPowerFlow. Its dots move only while they show the present. */
export function PowerFlowDiagram({ flow, isLive }) {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isAnimated = isLive && isFocused && !isMotionReduced;
  const { nodes, busPosition } = layOutPowerFlow(flow, width);
  const marginTop = flow.sources.length > 0 ? 0 : -busPosition.top;

  return (
    <View
      accessible
      role="img"
      aria-label={formatPowerFlow(flow)}
      onLayout={onLayout}
      style={styles.diagram}
    >
      <TextRow nodes={flow.sources} />
      <View style={{ height: DIAGRAM_HEIGHT, marginTop }}>
        <Svg width={width} height={DIAGRAM_HEIGHT} style={StyleSheet.absoluteFill}>
          {nodes.map((node) => (
            <PowerFlowLink
              key={node.id}
              path={node.path}
              color={getNodeColor(node)}
              direction={node.direction}
              isMoving={isAnimated && !node.isStale}
            />
          ))}
        </Svg>
        {nodes.map((node) => (
          <NodeCircle key={node.id} node={node} />
        ))}
        <View style={[styles.bus, busPosition, { backgroundColor: colors.surfaceRaised }]}>
          <NodeTexts node={flow.bus} />
        </View>
      </View>
      <TextRow nodes={flow.consumers} isValueFirst />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: SPACE.xs },
  textRow: { flexDirection: 'row' },
  textColumn: { flex: 1, justifyContent: 'flex-end' },
  valueFirst: { flexDirection: 'column-reverse' },
  node: { position: 'absolute', borderWidth: NODE_BORDER_WIDTH, borderRadius: RADIUS.pill },
  bus: { ...BUS_SIZE, position: 'absolute', justifyContent: 'center', borderRadius: RADIUS.field },
});
