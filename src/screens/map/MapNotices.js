import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useDeviceLocation } from '../../context/DeviceLocationContext';
import { getLondonDay } from '../../rules/londonTime';
import { formatDayAndMonth } from '../../utils/formatTime';
import { isInLondon } from '../../utils/london';

const SAMPLE_NOTICE = { icon: 'flask-outline', message: 'Sample data, not real rules' };

function getOfflineNotice({ status, oldestFetchedAt, isZoomedOut }, isOnline) {
  const icon = 'cloud-off-outline';
  if (oldestFetchedAt && (!isOnline || status === 'failed')) {
    return { icon, message: `Offline – data from ${formatDayAndMonth(getLondonDay(oldestFetchedAt).date)}` };
  }
  return isOnline || isZoomedOut ? null : { icon, message: 'Offline – no saved rules for this area' };
}

function getLoadingNotice({ status, segments, isComplete, isZoomedOut }, isOnline) {
  if (isZoomedOut) {
    return { icon: 'magnify-plus-outline', message: 'Zoom in to see parking rules' };
  }
  if (!isOnline) {
    return null;
  }
  if (status === 'failed') {
    return { icon: 'refresh', message: "Couldn't load parking rules, retrying" };
  }
  if (!isComplete) {
    return { message: 'Loading parking rules…' };
  }
  const hasNoRules = segments.every((segment) => segment.confidence === 'none');
  return hasNoRules
    ? { icon: 'help-circle-outline', message: 'No parking data here yet – check signs' }
    : null;
}

function getLocationNotice({ status, isApproximate }) {
  if (status === 'locating') {
    return { message: 'Finding your location…' };
  }
  if (status === 'unavailable') {
    return { icon: 'crosshairs-question', message: 'Couldn’t find your location' };
  }
  return isApproximate ? { icon: 'crosshairs-question', message: 'Your location is approximate' } : null;
}

// Explains why the map opened on central London.
function getFallbackNotice({ status, position }) {
  if (status === 'denied') {
    return { icon: 'crosshairs-off', message: 'Location is off' };
  }
  const isOutsideLondon = position !== null && !isInLondon(position);
  return isOutsideLondon ? { icon: 'map-marker-off-outline', message: 'You’re outside London' } : null;
}

/**
 * Says why the map may be incomplete, out of date or not where the driver is.
 * @param {object} props
 * @param {import('./useVisibleSegments').VisibleSegments} props.segmentsState
 * @param {boolean} props.isSheetOpen
 * @param {boolean} props.hasMapMoved
 */
export function MapNotices({ segmentsState, isSheetOpen, hasMapMoved }) {
  const isOnline = useIsOnline();
  const { location } = useDeviceLocation();
  const notices = [
    segmentsState.isSample && SAMPLE_NOTICE,
    getOfflineNotice(segmentsState, isOnline),
    getLoadingNotice(segmentsState, isOnline),
    !isSheetOpen && getLocationNotice(location),
    !isSheetOpen && !hasMapMoved && getFallbackNotice(location),
  ];
  return notices.filter(Boolean).map((notice) => <Notice key={notice.message} {...notice} />);
}
