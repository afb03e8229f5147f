import { memo, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { HERO_COLORS } from '../../theme/heroColors';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 272;

// prettier-ignore
const STARS = [
  [24, 18, 1], [88, 40, 0.7], [140, 14, 0.7], [196, 52, 1], [232, 20, 0.7], [262, 64, 0.7],
  [352, 34, 1], [372, 96, 0.7], [170, 88, 0.7], [60, 120, 1], [226, 118, 0.7],
];

/** [y, half width] of each level of the mast's lattice, from the top. */
// prettier-ignore
const LATTICE_LEVELS = [
  [118, 3.4], [127.2, 3.8], [139.4, 4.8], [153.1, 6.2], [167.8, 8],
  [183.4, 10.1], [199.7, 12.4], [216.6, 15], [234.1, 17.9], [252, 21],
];

const LATTICE_PATH = LATTICE_LEVELS.slice(1)
  .map(([bottomY, bottomX], index) => {
    const [topY, topX] = LATTICE_LEVELS[index];
    return `M${-topX} ${topY}L${-bottomX} ${bottomY}L${topX} ${topY}L${bottomX} ${bottomY}L${-topX} ${topY}H${topX}`;
  })
  .join('');

function SiteSilhouette({ beaconGradientId }) {
  const { silhouette } = HERO_COLORS;
  return (
    <G fill={silhouette} strokeLinejoin="round">
      <Path
        d={LATTICE_PATH}
        transform="translate(306 0)"
        fill="none"
        stroke={silhouette}
        strokeWidth={1.5}
      />
      <Path d="M305.2 102h1.6v18h-1.6zM294 126h24v1.4h-24zM294 135h24v1.4h-24z" />
      <Rect x={292} y={120} width={5} height={21} rx={1.5} />
      <Rect x={303.5} y={118} width={5} height={21} rx={1.5} />
      <Rect x={315} y={120} width={5} height={21} rx={1.5} />
      <Path d="M293 156a8 8 0 0 1 0 16zM321 180a6.5 6.5 0 0 0 0 13z" />
      <Path d="M334 226h38v28h-38zM331 223h44v4h-44zM243 240h1.6v14H243zM268 236h1.6v18H268z" />
      <Path
        d="M232 243l11-15h34l-9 15z"
        fill={HERO_COLORS.solarPanel}
        stroke={silhouette}
        strokeWidth={1.4}
      />
      <Path d="M244 243l10-15M256 243l10-15M238 235.5h34" stroke={silhouette} strokeWidth={0.8} />
      <Rect x={341} y={232} width={10} height={7} rx={1} fill={HERO_COLORS.window} />
      <Circle cx={306} cy={102} r={9} fill={`url(#${beaconGradientId})`} />
      <Circle cx={306} cy={102} r={1.8} fill={HERO_COLORS.beacon} />
    </G>
  );
}

/**
 * The dusk illustration. Sky and hills stretch to width and height; the site keeps its proportions
 * and stands on the right. The ground has the screen's background colour.
 */
export const Hero = memo(function Hero({ width, height }) {
  const colors = useColors();
  const id = useId();
  const stretch = `scale(${width / SCENE_WIDTH} ${height / SCENE_HEIGHT})`;
  const siteScale = Math.min(height / SCENE_HEIGHT, 1);
  const siteTransform = `translate(${width - SCENE_WIDTH * siteScale} ${(height / SCENE_HEIGHT - siteScale) * 252}) scale(${siteScale})`;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={HERO_COLORS.zenith} />
          <Stop offset="0.5" stopColor={HERO_COLORS.sky} />
          <Stop offset="0.74" stopColor={HERO_COLORS.haze} />
          <Stop offset="0.91" stopColor={HERO_COLORS.horizon} />
        </LinearGradient>
        <RadialGradient id={`${id}sunset`} cx={289} cy={232} r={150} gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={HERO_COLORS.sunset} stopOpacity={0.9} />
          <Stop offset="1" stopColor={HERO_COLORS.window} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}beacon`}>
          <Stop offset="0" stopColor={HERO_COLORS.beaconGlow} stopOpacity={0.8} />
          <Stop offset="1" stopColor={HERO_COLORS.beaconGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G transform={stretch}>
        <Rect width={SCENE_WIDTH} height={250} fill={`url(#${id}sky)`} />
        <Rect width={SCENE_WIDTH} height={250} fill={`url(#${id}sunset)`} />
        {STARS.map(([cx, cy, r]) => (
          <Circle key={cx} cx={cx} cy={cy} r={r} fill={HERO_COLORS.star} opacity={0.45} />
        ))}
        <Path
          d="M0 222C40 204 72 208 112 220S190 212 232 222 330 232 390 208V266H0Z"
          fill={HERO_COLORS.farHills}
        />
        <Path
          d={LATTICE_PATH}
          transform="translate(196 164) scale(0.22)"
          fill="none"
          stroke={HERO_COLORS.farHills}
          strokeWidth={2.8}
        />
        <Path
          d="M0 240C60 224 110 240 170 238S300 226 390 238V266H0Z"
          fill={HERO_COLORS.nearHills}
        />
      </G>
      <G transform={siteTransform}>
        <SiteSilhouette beaconGradientId={`${id}beacon`} />
      </G>
      <Path
        d="M0 262C80 250 170 258 240 251S340 247 390 250V274H0Z"
        transform={stretch}
        fill={colors.background}
      />
    </Svg>
  );
});
