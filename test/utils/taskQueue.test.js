import { createTaskQueue } from '../../src/utils/taskQueue';

test('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  enqueueTask(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('first');
  });
  await enqueueTask(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('rejects only the task that fails', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('failure'))),
    enqueueTask(async () => 1),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
