// State is in sessionStorage, so that it survives a reload and "Clear local data" as it would in the OS.
const PERMISSION_KEY = 'notification-permission';
const REMINDER_KEY = 'scheduled-reminder';
const POLL_INTERVAL_MS = 1000;

function showBanner({ title, body }, onOpen) {
  const banner = document.createElement('button');
  banner.className = 'notification-banner';
  banner.textContent = `${title}\n${body}`;
  banner.addEventListener('click', () => {
    banner.remove();
    onOpen();
  });
  document.body.append(banner);
}

async function getPermission() {
  return sessionStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
}

async function requestPermission() {
  if ((await getPermission()) === 'undetermined') {
    sessionStorage.setItem(PERMISSION_KEY, 'granted');
  }
  return getPermission();
}

async function scheduleReminder(reminder) {
  sessionStorage.setItem(REMINDER_KEY, JSON.stringify(reminder));
  return REMINDER_KEY;
}

async function cancelReminder() {
  sessionStorage.removeItem(REMINDER_KEY);
}

/**
 * Creates a stand-in that delivers the reminder as a banner on the page.
 * @returns {import('../../src/services/notifications').NotificationService}
 */
export function createNotificationStandIn() {
  const events = new EventTarget();

  setInterval(() => {
    const reminder = JSON.parse(sessionStorage.getItem(REMINDER_KEY));
    if (reminder && new Date(reminder.date) <= new Date()) {
      cancelReminder();
      showBanner(reminder, () => events.dispatchEvent(new Event('open')));
    }
  }, POLL_INTERVAL_MS);

  function addOpenListener(listener) {
    events.addEventListener('open', listener);
    return () => events.removeEventListener('open', listener);
  }

  return { getPermission, requestPermission, scheduleReminder, cancelReminder, addOpenListener };
}
