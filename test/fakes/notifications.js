/** Keeps every scheduled reminder until it is cancelled, so that a test can see a duplicate. */
export function createFakeNotifications({
  permission = 'granted',
  promptResult = 'granted',
  wasOpened = false,
} = {}) {
  const fake = {
    permission,
    reminders: [],
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => {
      fake.permission = fake.permission === 'undetermined' ? promptResult : fake.permission;
      return fake.permission;
    }),
    scheduleReminder: jest.fn(async (reminder) => `reminder-${fake.reminders.push(reminder)}`),
    cancelReminder: async () => {
      fake.reminders = [];
    },
    addOpenListener: (listener) => {
      fake.openReminder = listener;
      if (wasOpened) {
        listener();
      }
      return () => {};
    },
  };
  return fake;
}

export function listReminderTimes(notifications) {
  return notifications.reminders.map((reminder) => reminder.date);
}
