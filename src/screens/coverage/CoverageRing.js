import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/useTheme';
import { formatPercent, summariseCoverage } from './coverageText';

const SIZE = 120;
const CENTRE = SIZE / 2;
const STROKE_WIDTH = 14;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function listArcs({ confidence_counts: counts, segments_total: total }) {
  const arcs = [];
  let offset = 0;
  for (const [confidence, count] of Object.entries(counts)) {
    const length = (CIRCUMFERENCE * count) / total;
    arcs.push({ confidence, offset, length });
    offset += length;
  }
  return arcs;
}

/**
 * The share of each confidence as a ring, around the mapped percentage.
 * @param {{ borough: import('../../services/apiTypes').Borough }} props
 */
export function CoverageRing({ borough }) {
  const { coverage } = useTheme();
  return (
    <View accessible role="img" aria-label={summariseCoverage(borough)} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arcs}>
        {listArcs(borough).map(({ confidence, offset, length }) => (
          <Circle
            key={confidence}
            cx={CENTRE}
            cy={CENTRE}
            r={RING_RADIUS}
            fill="none"
            stroke={coverage[confidence]}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE]}
            strokeDashoffset={-offset}
          />
        ))}
      </Svg>
      <AppText variant="largeTitle" allowFontScaling={false}>
        {formatPercent(borough.coverage_pct)}
      </AppText>
      <AppText variant="detail" colour="secondary" allowFontScaling={false} style={styles.caption}>
        mapped
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -4 },
});
