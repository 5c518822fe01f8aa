import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DayPicker } from '../../components/DayPicker';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { TimeStepper } from '../../components/TimeStepper';
import { useNow } from '../../context/ClockContext';
import { useParkedSpot } from '../../context/ParkedSpotContext';
import { getLondonDay, WEEK_MS } from '../../rules/londonTime';
import { formatTime } from '../../utils/formatTime';
import { snapTime } from '../../utils/snapTime';

const STEP_MINUTES = 5;
const DEFAULT_LENGTH_MINUTES = 60;

function OwnTimeDialog({ ownTime, onClose }) {
  const now = useNow();
  const { plan, changeSpot } = useParkedSpot();
  const limits = {
    earliest: addMinutes(now, 1),
    latest: plan.ruleDeadline?.deadlineAt ?? new Date(now.getTime() + WEEK_MS),
  };
  const [chosenTime, setChosenTime] = useState(ownTime ?? addMinutes(now, DEFAULT_LENGTH_MINUTES));
  const time = snapTime(chosenTime, STEP_MINUTES, limits);
  const pickerProps = { ...limits, value: time, onChange: setChosenTime };

  async function saveChanges(changes) {
    await changeSpot(changes);
    onClose();
  }

  return (
    <Dialog
      title="My own time"
      message="When your paid session ends, or what the sign says. It can’t be later than a restriction we know of."
      onClose={onClose}
      actions={
        <>
          <Button
            label={`Set ${formatTime(time, now)}`}
            onPress={() => saveChanges({ own_deadline_at: time.toISOString(), reminder_enabled: true })}
          />
          {ownTime ? (
            <Button
              variant="destructive"
              label="Remove my time"
              onPress={() => saveChanges({ own_deadline_at: null })}
            />
          ) : (
            <Button variant="text" label="Cancel" onPress={onClose} />
          )}
        </>
      }
    >
      {getLondonDay(limits.latest).date !== getLondonDay(now).date && (
        <DayPicker label="Day" {...pickerProps} />
      )}
      <TimeStepper label="Move" stepMinutes={STEP_MINUTES} {...pickerProps} />
    </Dialog>
  );
}

/** @returns {import('react').ReactElement} The row that sets a deadline earlier than the rules' own. */
export function OwnTimeRow() {
  const now = useNow();
  const { spot } = useParkedSpot();
  const [isEditing, setIsEditing] = useState(false);
  const ownTime = spot.own_deadline_at && new Date(spot.own_deadline_at);
  return (
    <>
      <ListRow
        icon="clock-edit-outline"
        title="My own time"
        detail={ownTime ? `Set for ${formatTime(ownTime, now)}` : 'Need to be back sooner?'}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <OwnTimeDialog ownTime={ownTime} onClose={() => setIsEditing(false)} />}
    </>
  );
}
