import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useParkingQuery } from '../../../hooks/useParkingQuery';
import { isTrusted } from '../../../rules/confidence';
import { formatBoroughName, formatCount, formatStreetName, joinDetails } from '../../../utils/formatText';
import { formatStayRange, summariseSegment } from '../../../utils/stayText';
import { Sheet } from '../Sheet';
import { Cautions } from './Cautions';
import { ConfidenceSection } from './ConfidenceSection';
import { DayChart, WeekSection } from './DayCharts';
import { KeyFacts } from './KeyFacts';
import { RulesSection } from './RulesSection';
import { StatusCard } from './StatusCard';
import { StreetActions } from './StreetActions';

/**
 * Explains one segment: the answer first, then the rules and how far to trust them.
 * @param {object} props
 * @param {import('../../../services/apiTypes').Segment} props.segment
 * @param {import('../../../utils/geometry').LatLng} props.mapCentre
 * @param {() => void} props.onParked
 * @param {() => void} props.onClose
 */
export function StreetSheet({ segment, mapCentre, onParked, onClose }) {
  const query = useParkingQuery();
  const { now, stay } = query;
  const summary = summariseSegment(segment, query);
  const title = formatStreetName(segment);
  const subtitle = joinDetails([
    formatBoroughName(segment.borough_id),
    segment.zone_code && `Zone ${segment.zone_code}`,
    segment.space_count && formatCount(segment.space_count, 'space'),
  ]);
  useAnnouncement(`${title}. ${summary.headline}`);

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<StreetActions segment={segment} mapCentre={mapCentre} onParked={onParked} />}
    >
      <StatusCard summary={summary} caption={stay && `For ${formatStayRange(stay, now)}`} />
      {isTrusted(segment, now) && <DayChart segment={segment} query={query} />}
      <Cautions segment={segment} summary={summary} query={query} />
      {isTrusted(segment, now) && <KeyFacts segment={segment} period={summary.period} />}
      <RulesSection segment={segment} now={now} />
      {isTrusted(segment, now) && <WeekSection segment={segment} query={query} />}
      <ConfidenceSection key={segment.id} segment={segment} now={now} />
    </Sheet>
  );
}
