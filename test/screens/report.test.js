import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, flushEffects, resumeApp, setOnline } from '../support/device';
import { chooseOption, enterText, pressButton, renderApp, tapMap } from '../support/renderApp';

async function renderSheet() {
  const context = await renderApp();
  await tapMap();
  return context;
}

async function fillReport(note = 'Now includes Saturday') {
  await pressButton('Report a problem');
  await chooseOption('Wrong hours');
  await enterText('Note', note);
}

async function sendReport(note) {
  await fillReport(note);
  await pressButton('Send report');
}

describe('the form', () => {
  test('sends the report with no position, and confirms it', async () => {
    const { server } = await renderSheet();

    await sendReport();

    expect(screen.getByText('Report sent')).toBeOnTheScreen();
    expect(server.reports).toEqual([
      {
        id: expect.any(String),
        install_id: expect.any(String),
        segment_id: 'camden-bay-1',
        issue_type: 'wrong_hours',
        note: 'Now includes Saturday',
        created_at: expect.stringMatching(/^2027-01-12T14:20/),
      },
    ]);
  });

  test('requires an issue type', async () => {
    const { server } = await renderSheet();
    await pressButton('Report a problem');

    await pressButton('Send report');

    expect(screen.getByText('Choose what’s wrong before you send.')).toBeOnTheScreen();
    expect(server.reports).toEqual([]);
  });

  test('accepts a note of 500 emoji', async () => {
    const { server } = await renderSheet();

    await sendReport('🚗'.repeat(500));

    expect(server.reports[0].note).toBe('🚗'.repeat(500));
  });

  test('keeps a note of 501 characters and asks to shorten it', async () => {
    const { server } = await renderSheet();

    await sendReport('a'.repeat(501));

    expect(screen.getByText('Shorten your note to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(501));
    expect(server.reports).toEqual([]);
  });

  test('sends once on a double tap', async () => {
    const { server } = await renderSheet();
    await fillReport();
    const button = screen.getByRole('button', { name: 'Send report' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushEffects();

    expect(server.reports).toHaveLength(1);
  });

  test('asks before discarding a note', async () => {
    await renderSheet();
    await fillReport();

    await pressButton('Close');
    expect(screen.getByText('Discard this report?')).toBeOnTheScreen();
    await pressButton('Discard');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});

describe('the queue', () => {
  test('acceptance check 8: queues a report offline and sends it on reconnection', async () => {
    const { server } = await renderSheet();
    await setOnline(false);
    await sendReport();
    await pressButton('See my reports');
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(server.reports).toHaveLength(1);
  });

  test.each([
    ['by its timer', () => advanceTime(30_000)],
    ['on return to the foreground', () => resumeApp()],
  ])('retries after a 503 %s', async (_name, triggerRetry) => {
    const { server } = await renderSheet();
    server.errorStatus = 503;
    await sendReport();
    expect(screen.getByText('Report queued')).toBeOnTheScreen();

    server.errorStatus = null;
    await triggerRetry();

    expect(screen.getByText('Report sent')).toBeOnTheScreen();
  });

  test('sends a queued report on the next launch', async () => {
    await renderSheet();
    await setOnline(false);
    await sendReport();

    const { server } = await renderApp();

    expect(server.reports).toHaveLength(1);
  });

  test.each([
    [429, /limit of 5 reports a day/],
    [400, /^We couldn’t accept this report/],
  ])('marks a report failed on a %i and keeps its note', async (status, expectedMessage) => {
    const { server } = await renderSheet();
    server.errorStatus = status;

    await sendReport();
    await pressButton('See my reports');

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Now includes Saturday')).toBeOnTheScreen();
  });

  test('acceptance check 9: blocks the sixth report on a segment in a day, offline too', async () => {
    await renderSheet();
    await setOnline(false);
    for (let count = 0; count < 5; count += 1) {
      await sendReport();
      await pressButton('Done');
    }

    await pressButton('Report a problem');

    expect(screen.getByText(/limit of 5 reports a day/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send report' })).toBeNull();
  });
});
