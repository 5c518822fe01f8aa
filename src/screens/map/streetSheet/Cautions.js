import { Callout } from '../../../components/Callout';
import { isBankHoliday } from '../../../rules/bankHolidays';
import { getEffectiveConfidence } from '../../../rules/confidence';
import { getLondonDay, splitByLondonDay } from '../../../rules/londonTime';
import { formatRuleDates } from '../../../utils/ruleText';
import { explainUnknownStatus } from '../../../utils/statusText';
import { listUnexpiredRules } from './ruleGroups';

function listSuspensionMessages(segment, today) {
  const suspensions = listUnexpiredRules(segment, today).filter((rule) => rule.subtype === 'suspension');
  const dateTexts = new Set(
    suspensions.map((rule) => formatRuleDates(rule, today) ?? 'until further notice'),
  );
  return [...dateTexts].map((dates) => `Parking is suspended in all or part of this bay ${dates}.`);
}

function listShownDays({ now, stay }) {
  if (!stay) {
    return [getLondonDay(now)];
  }
  return splitByLondonDay(stay.startAt.getTime(), stay.endAt.getTime()).map((slice) => slice.day);
}

/**
 * Everything that qualifies the status: why it is unknown, medium confidence, suspensions and bank holidays.
 * @param {object} props
 * @param {import('../../../services/apiTypes').Segment} props.segment
 * @param {import('../../../utils/statusText').StatusSummary} props.summary
 * @param {import('../../../rules/evaluator').ParkingQuery} props.query
 */
export function Cautions({ segment, summary, query }) {
  const { now } = query;
  const isUnknown = summary.status === 'unknown';
  return (
    <>
      {isUnknown && (
        <Callout
          tone="grey"
          icon="information-outline"
          message={explainUnknownStatus(segment, summary.period, now)}
        />
      )}
      {!isUnknown && getEffectiveConfidence(segment, now) === 'medium' && (
        <Callout message="Bays and yellow lines on this street may differ, so check signs." />
      )}
      {listSuspensionMessages(segment, getLondonDay(now).date).map((message) => (
        <Callout key={message} tone="red" icon="traffic-cone" message={message} />
      ))}
      {listShownDays(query).some(isBankHoliday) && (
        <Callout icon="calendar-star" message="It’s a bank holiday, so the rules may differ. Check signs." />
      )}
    </>
  );
}
