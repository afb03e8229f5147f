export const NODE_SIZE = 50;
export const BUS_SIZE = { width: 100, height: 48 };
export const DIAGRAM_HEIGHT = 190;

const NODE_RADIUS = NODE_SIZE / 2;
const CORNER_RADIUS = 14;
const BUS_CENTER_Y = 100;

/** The distance of the two lower links from the middle of the bus. */
const OUTLET_OFFSET = 14;

function buildSourcePath(x, centerX) {
  const side = Math.sign(x - centerX);
  if (side === 0) return `M${x} ${NODE_SIZE}V${BUS_CENTER_Y - BUS_SIZE.height / 2}`;
  const corner = `q0 ${CORNER_RADIUS} ${-side * CORNER_RADIUS} ${CORNER_RADIUS}`;
  const busEdgeX = centerX + (side * BUS_SIZE.width) / 2;
  return `M${x} ${NODE_SIZE}V${BUS_CENTER_Y - CORNER_RADIUS}${corner}H${busEdgeX}`;
}

function buildConsumerPath(x, centerX) {
  const side = Math.sign(x - centerX);
  const busBottomY = BUS_CENTER_Y + BUS_SIZE.height / 2;
  if (side === 0) return `M${x} ${DIAGRAM_HEIGHT - NODE_SIZE}V${busBottomY}`;
  const corner = `q${-side * CORNER_RADIUS} 0 ${-side * CORNER_RADIUS} ${-CORNER_RADIUS}`;
  const cornerX = centerX + side * (OUTLET_OFFSET + CORNER_RADIUS);
  return `M${x - side * NODE_RADIUS} ${DIAGRAM_HEIGHT - NODE_RADIUS}H${cornerX}${corner}V${busBottomY}`;
}

/**
 * Positions the sources in equal columns above the bus, and the consumers below it. Each node gets
 * its {left, top} position and the SVG path from the node to the bus.
 */
export function layOutPowerFlow({ sources, consumers }, width) {
  const centerX = width / 2;
  const layOutRow = (nodes, top, buildPath) =>
    nodes.map((node, index) => {
      const x = centerX + ((index - (nodes.length - 1) / 2) * width) / nodes.length;
      return { ...node, position: { left: x - NODE_RADIUS, top }, path: buildPath(x, centerX) };
    });
  return {
    busPosition: { left: centerX - BUS_SIZE.width / 2, top: BUS_CENTER_Y - BUS_SIZE.height / 2 },
    nodes: [
      ...layOutRow(sources, 0, buildSourcePath),
      ...layOutRow(consumers, DIAGRAM_HEIGHT - NODE_SIZE, buildConsumerPath),
    ],
  };
}
