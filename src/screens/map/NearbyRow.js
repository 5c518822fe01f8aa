import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { getParkingDeadline } from '../../rules/deadline';
import { isParkingAllowed } from '../../rules/ruleKinds';
import { formatStreetName } from '../../utils/formatText';
import { formatTime } from '../../utils/formatTime';
import { formatRulePrice } from '../../utils/ruleText';
import { summariseSegment } from '../../utils/stayText';

// Walking along streets is typically this much further than a straight line.
const DETOUR_FACTOR = 1.3;
const WALKING_METRES_PER_MINUTE = 80;

function formatCost(summary, query) {
  if (query.stay) {
    return summary.costText;
  }
  const price = formatRulePrice(summary.period.rule);
  return price && `${price} an hour`;
}

function formatTerms(segment, summary, query) {
  if (!isParkingAllowed(summary.status)) {
    return summary.headline;
  }
  const { now, stay, permits } = query;
  const deadline = getParkingDeadline(segment, stay?.startAt ?? now, now, permits);
  const deadlineText = deadline && `until ${formatTime(deadline.deadlineAt, now)}`;
  if (summary.status !== 'paid') {
    return deadlineText ? `${summary.label} ${deadlineText}` : summary.label;
  }
  const cost = formatCost(summary, query) ?? 'Price on the sign';
  return deadlineText ? `${cost}\nStay ${deadlineText}` : cost;
}

/**
 * @param {object} props
 * @param {import('../../services/apiTypes').Segment} props.segment
 * @param {number} props.distanceMetres In a straight line.
 * @param {import('../../rules/evaluator').ParkingQuery} props.query
 * @param {() => void} props.onPress
 */
export function NearbyRow({ segment, distanceMetres, query, onPress }) {
  const summary = summariseSegment(segment, query);
  const walkingMetres = Math.max(10, Math.round((distanceMetres * DETOUR_FACTOR) / 10) * 10);
  const walkingTime = `${Math.ceil(walkingMetres / WALKING_METRES_PER_MINUTE)} min walk`;
  return (
    <ListRow
      icon={summary.icon}
      tone={summary.colour}
      title={formatStreetName(segment)}
      detail={formatTerms(segment, summary, query)}
      spokenValue={`about ${walkingMetres} metres, ${walkingTime}`}
      onPress={onPress}
    >
      <View style={styles.distance}>
        <AppText variant="choice">{`${walkingMetres} m`}</AppText>
        <AppText variant="caption" colour="secondary">
          {walkingTime}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  distance: { maxWidth: '30%', alignItems: 'flex-end' },
});
