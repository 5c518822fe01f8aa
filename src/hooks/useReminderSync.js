import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { formatReminder } from '../utils/deadlineText';
import { createTaskQueue } from '../utils/taskQueue';
import { useOnForeground } from './useOnForeground';

/**
 * Keeps the system's one scheduled notification equal to the reminder plan.
 * @param {object} options
 * @param {boolean} options.isReady False until the spot and the permission are known.
 * @param {import('../services/storedValues').ParkedSpot | null} options.spot
 * @param {import('../rules/reminder').ReminderPlan | null} options.plan
 * @param {(changes: object) => Promise<unknown>} options.changeSpot
 * @returns {void}
 */
export function useReminderSync({ isReady, spot, plan, changeSpot }) {
  const { notifications } = useServices();
  const showToast = useToast();
  const [enqueueTask] = useState(createTaskQueue);

  // An alarm becomes exact only if it is scheduled again after the driver allows that in Android's settings.
  const [foregroundCount, setForegroundCount] = useState(0);
  useOnForeground(() => setForegroundCount((count) => count + 1));

  const parkedAt = spot?.parked_at;
  const reminderAt = plan?.state === 'on' ? plan.reminderAt.toISOString() : null;
  const { title, body } = reminderAt ? formatReminder(spot.segment, plan.reminderDeadline) : {};
  // Android may not have delivered a due reminder yet, so it must not be cancelled.
  const shouldSync = isReady && plan?.state !== 'due';

  const syncReminder = useEffectEvent(async () => {
    try {
      await notifications.cancelReminder();
      const reminder = reminderAt && { title, body, date: new Date(reminderAt) };
      const notificationId = reminder && (await notifications.scheduleReminder(reminder));
      await changeSpot({ reminder_at: reminderAt, notification_id: notificationId });
    } catch {
      showToast('Couldn’t update your reminder. Please try again.');
      await changeSpot({ reminder_enabled: false });
    }
  });

  useEffect(() => {
    if (shouldSync) {
      enqueueTask(() => syncReminder());
    }
  }, [enqueueTask, shouldSync, parkedAt, reminderAt, title, body, foregroundCount]);
}
