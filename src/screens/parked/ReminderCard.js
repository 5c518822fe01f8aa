import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useNow } from '../../context/ClockContext';
import { useNotificationPermission } from '../../context/NotificationPermissionContext';
import { useParkedSpot } from '../../context/ParkedSpotContext';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { LEAD_MINUTES_OPTIONS } from '../../rules/reminder';
import { hasExactAlarmSetting } from '../../services/systemLinks';
import { OwnTimeRow } from './OwnTimeRow';
import { describeReminder } from './parkedText';

const LEAD_OPTIONS = LEAD_MINUTES_OPTIONS.map((minutes) => ({ value: minutes, label: `${minutes} min` }));

/** @param {{ status: import('../../rules/ruleKinds').Status }} props The parked segment's present status. */
export function ReminderCard({ status }) {
  const now = useNow();
  const { spot, plan, changeSpot } = useParkedSpot();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  const { openAppSettings, openExactAlarmSettings } = useSystemLinks();
  const [isExplainingPermission, setIsExplainingPermission] = useState(false);

  // The choice is stored even without permission, so the reminder starts once it is given in the settings.
  async function setReminderEnabled(isEnabled) {
    await changeSpot({ reminder_enabled: isEnabled });
    if (isEnabled && permissionStatus !== 'granted') {
      setIsExplainingPermission(!(await requestPermission()));
    }
  }

  const isOn = plan.state === 'on' || plan.state === 'due';
  const hasTimeLeft = plan.state !== 'no_deadline' && plan.state !== 'overdue';
  const canSetOwnTime = plan.ruleDeadline === null || plan.ruleDeadline.deadlineAt > now;
  const isDenied = permissionStatus === 'denied';
  return (
    <>
      <Card hasDividers>
        {plan.canPayToStay && (
          <ListRow
            icon="currency-gbp"
            title="I’ve paid"
            detail="Count down to the next limit"
            hasChevron
            onPress={() => changeSpot({ paid_from: plan.ruleDeadline.deadlineAt.toISOString() })}
          />
        )}
        <View style={hasTimeLeft && styles.reminder}>
          <SwitchRow
            icon={isOn ? 'bell-ring-outline' : 'bell-off-outline'}
            title="Remind me"
            detail={describeReminder(plan, { status, leadMinutes: spot.lead_min, isDenied, now })}
            value={isOn}
            isDisabled={!isOn && plan.state !== 'off'}
            onChange={setReminderEnabled}
          />
          {hasTimeLeft && (
            <ChoiceGroup
              label="How long before"
              options={LEAD_OPTIONS}
              value={spot.lead_min}
              onChange={(minutes) => changeSpot({ lead_min: minutes })}
            />
          )}
        </View>
        {isOn && hasExactAlarmSetting() && (
          <ListRow
            icon="alarm-check"
            title="Get it on time"
            detail="Allow “Alarms & reminders”, or Android may send it up to an hour late"
            hasChevron
            onPress={openExactAlarmSettings}
          />
        )}
        {canSetOwnTime && <OwnTimeRow />}
      </Card>
      {isExplainingPermission && (
        <ConfirmDialog
          title="Turn on notifications"
          message="We can’t remind you while notifications are off. Allow them for Kerblight in your phone’s settings."
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={openAppSettings}
          onClose={() => setIsExplainingPermission(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reminder: { paddingBottom: 14 },
});
