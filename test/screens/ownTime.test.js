import { screen } from '@testing-library/react-native';
import { listReminderTimes } from '../fakes/notifications';
import { resumeApp } from '../support/device';
import { getTuesdayAt, pressButton, renderParked } from '../support/renderApp';
import { createSegment } from '../support/segments';

test('sets the reminder on a street with no known rules', async () => {
  const { notifications } = await renderParked({
    segments: [createSegment({ confidence: 'none', rules: [] })],
  });

  await pressButton(/^My own time/);
  await pressButton('Move 5 min later');
  await pressButton('Set 15:25');

  expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('15:10')]);
});

test('cannot be later than the rules allow', async () => {
  await renderParked();

  await pressButton(/^My own time/);
  await pressButton('Move 1 h later');

  expect(screen.getByRole('button', { name: 'Set 16:20' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move 5 min later' })).toBeDisabled();
});

test('gives way to the rules when removed', async () => {
  const { notifications } = await renderParked();
  await pressButton(/^My own time/);
  await pressButton('Set 15:20');

  await pressButton(/^My own time/);
  await pressButton('Remove my time');

  expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('16:05')]);
});

test('once passed, is shown as overdue while the reminder returns to the rules', async () => {
  const { notifications } = await renderParked();
  await pressButton(/^My own time/);
  await pressButton('Set 15:20');

  await resumeApp(getTuesdayAt('15:30'));

  expect(screen.getByText('Time was up at 15:20')).toBeOnTheScreen();
  expect(listReminderTimes(notifications)).toEqual([getTuesdayAt('16:05')]);
});
