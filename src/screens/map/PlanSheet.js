import { useState } from 'react';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DayPicker } from '../../components/DayPicker';
import { Section } from '../../components/Section';
import { TimeStepper } from '../../components/TimeStepper';
import { useNow } from '../../context/ClockContext';
import { useStay } from '../../context/StayContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { DAY_MS, HOUR_MS } from '../../rules/londonTime';
import { moveStayToPresent } from '../../rules/stay';
import { formatStayRange } from '../../utils/stayText';
import { Sheet } from './Sheet';
import {
  changeArrival,
  changeDeparture,
  createStay,
  getArrivalLimits,
  getDepartureLimits,
  getOvernightDeparture,
  STEP_MINUTES,
} from './stayDraft';

const MORE_OPTION = { value: 'more', label: 'More' };
const COMMON_LENGTHS = [
  { value: HOUR_MS / 2, label: '30 min' },
  { value: HOUR_MS, label: '1 h' },
  { value: 2 * HOUR_MS, label: '2 h' },
  { value: 4 * HOUR_MS, label: '4 h' },
];

function listAllLengths(stay) {
  const hourLengths = [
    ...COMMON_LENGTHS,
    ...[3, 8].map((hours) => ({ value: hours * HOUR_MS, label: `${hours} h` })),
  ];
  return [
    ...hourLengths.sort((first, second) => first.value - second.value),
    { value: getOvernightDeparture(stay) - stay.startAt, label: 'Overnight' },
    { value: DAY_MS, label: '1 day' },
    { value: 3 * DAY_MS, label: '3 days' },
  ];
}

/**
 * Chooses an arrival and a length, for which the map then shows the rules.
 * @param {{ onClose: () => void }} props
 */
export function PlanSheet({ onClose }) {
  const now = useNow();
  const { stay, setStay } = useStay();
  const isShortScreen = useIsShortScreen();
  const [chosenStay, setChosenStay] = useState(stay ?? createStay(now));
  const draft = moveStayToPresent(chosenStay, now);
  const lengthMs = draft.endAt - draft.startAt;
  const [isShowingMore, setIsShowingMore] = useState(!COMMON_LENGTHS.some(({ value }) => value === lengthMs));

  function showStay(nextStay) {
    setStay(nextStay);
    onClose();
  }

  function chooseLength(value) {
    if (value === MORE_OPTION.value) {
      setIsShowingMore(true);
    } else {
      setChosenStay(createStay(draft.startAt, value));
    }
  }

  const arrivalProps = {
    ...getArrivalLimits(now),
    value: draft.startAt,
    onChange: (arrival) => setChosenStay(changeArrival(draft, arrival, now)),
  };
  const departureProps = {
    ...getDepartureLimits(draft),
    value: draft.endAt,
    onChange: (departure) => setChosenStay(changeDeparture(draft, departure)),
  };
  return (
    <Sheet
      title="When are you parking?"
      subtitle="The map will show the rules for your whole stay"
      shouldExpand={isShowingMore || isShortScreen}
      onClose={onClose}
      footer={
        <>
          <Button label={`Show ${formatStayRange(draft, now)}`} onPress={() => showStay(draft)} />
          <Button variant="text" label="Back to now" onPress={() => showStay(null)} />
        </>
      }
    >
      <Section title="Day">
        <DayPicker label="Arrival day" {...arrivalProps} />
      </Section>
      <Section title="Arrive">
        <TimeStepper label="Arrive" stepMinutes={STEP_MINUTES} {...arrivalProps} />
      </Section>
      <Section title="Stay for">
        <ChoiceGroup
          label="Length of stay"
          options={isShowingMore ? listAllLengths(draft) : [...COMMON_LENGTHS, MORE_OPTION]}
          value={lengthMs}
          onChange={chooseLength}
        />
      </Section>
      {isShowingMore && (
        <Section title="Leave">
          <DayPicker label="Leaving day" {...departureProps} />
          <TimeStepper label="Leave" stepMinutes={STEP_MINUTES} {...departureProps} />
        </Section>
      )}
    </Sheet>
  );
}
