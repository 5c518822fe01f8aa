import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { CONFIDENCE_BADGES } from '../../../utils/confidenceText';
import { formatTimeLimit } from '../../../utils/formatText';
import { formatDate } from '../../../utils/formatTime';
import { formatRulePrice } from '../../../utils/ruleText';

const MAX_FACT_COUNT = 3;

function listFacts(segment, { status, rule, exemption, maxStayMinutes }) {
  const facts = {
    'Per hour': status === 'paid' && (formatRulePrice(rule) ?? 'See the sign'),
    Cost: status === 'free' && exemption?.type !== 'electric_vehicle' && 'No charge',
    Permit: status === 'permit' && rule.permit_zone,
    'Max stay': maxStayMinutes && formatTimeLimit(maxStayMinutes),
    Confidence: CONFIDENCE_BADGES[segment.confidence].label,
    Verified: formatDate(segment.last_verified),
  };
  return Object.entries(facts)
    .filter(([, value]) => value)
    .slice(0, MAX_FACT_COUNT);
}

/**
 * The terms of the period that decides the status, as tiles.
 * @param {{ segment: import('../../../services/apiTypes').Segment, period: import('../../../rules/timeline').Period }} props
 */
export function KeyFacts({ segment, period }) {
  const { colours } = useTheme();
  return (
    <View style={styles.facts}>
      {listFacts(segment, period).map(([name, value]) => (
        <View key={name} accessible style={[styles.fact, { backgroundColor: colours.field }]}>
          <AppText variant="detail" colour="secondary">
            {name}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.medium,
  },
});
