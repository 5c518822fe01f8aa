import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useLatestSegment } from '../hooks/useLatestSegment';
import { useReminderSync } from '../hooks/useReminderSync';
import { useStoredState } from '../hooks/useStoredState';
import { DEFAULT_LEAD_MINUTES, planReminder } from '../rules/reminder';
import { getRuleSetKey } from '../rules/ruleSetKey';
import { PARKED_SPOT } from '../services/storedValues';
import { useNow } from './ClockContext';
import { useNotificationPermission } from './NotificationPermissionContext';
import { usePermits } from './PermitsContext';
import { useToast } from './ToastContext';

/** @typedef {import('../services/storedValues').ParkedSpot} ParkedSpot */

const ParkedSpotContext = createContext(null);

function createSpot(segment, position, leadMinutes = DEFAULT_LEAD_MINUTES) {
  return {
    ...position,
    segment_id: segment.id,
    segment,
    parked_at: new Date().toISOString(),
    paid_from: null,
    own_deadline_at: null,
    reminder_enabled: true,
    lead_min: leadMinutes,
    reminder_at: null,
    notification_id: null,
  };
}

function hasSameRules(first, second) {
  return first.confidence === second.confidence && getRuleSetKey(first.rules) === getRuleSetKey(second.rules);
}

/** @param {import('react').PropsWithChildren} props */
export function ParkedSpotProvider({ children }) {
  const now = useNow();
  const { permits } = usePermits();
  const { permissionStatus } = useNotificationPermission();
  const showToast = useToast();
  const { value: spot, isLoaded, updateValue } = useStoredState(PARKED_SPOT);

  async function updateSpot(getNextSpot) {
    try {
      await updateValue(getNextSpot);
      return true;
    } catch {
      showToast('Couldn’t save your spot. Your phone’s storage may be full.');
      return false;
    }
  }

  const saveSpot = (segment, position) =>
    updateSpot((current) => createSpot(segment, position, current?.lead_min));
  const changeSpot = (changes) => updateSpot((current) => current && { ...current, ...changes });
  const replaceSpot = (nextSpot) => updateSpot(() => nextSpot);

  const latestSegment = useLatestSegment(spot?.segment ?? null);
  const storeLatestSegment = useEffectEvent((segment) => {
    if (!spot || segment === spot.segment) {
      return;
    }
    if (!hasSameRules(segment, spot.segment)) {
      showToast('The rules where you parked have changed');
    }
    updateSpot((current) => (current?.segment_id === segment.id ? { ...current, segment } : current));
  });
  useEffect(() => storeLatestSegment(latestSegment), [latestSegment]);

  const plan = spot && planReminder(spot, { now, permits, canNotify: permissionStatus === 'granted' });
  useReminderSync({ isReady: isLoaded && permissionStatus !== null, spot, plan, changeSpot });

  return (
    <ParkedSpotContext value={{ spot, plan, saveSpot, changeSpot, replaceSpot }}>
      {isLoaded && children}
    </ParkedSpotContext>
  );
}

/**
 * Each action resolves to whether it was stored. The scheduled reminder follows the spot by itself.
 * @returns {{
 *   spot: ParkedSpot | null,
 *   plan: import('../rules/reminder').ReminderPlan | null,
 *   saveSpot: (segment: ParkedSpot['segment'], position: import('../utils/geometry').LatLng) => Promise<boolean>,
 *   changeSpot: (changes: Partial<ParkedSpot>) => Promise<boolean>,
 *   replaceSpot: (spot: ParkedSpot | null) => Promise<boolean>,
 * }}
 */
export function useParkedSpot() {
  return useContext(ParkedSpotContext);
}
