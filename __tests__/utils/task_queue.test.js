import {createTaskQueue} from '../../src/utils/task_queue';

it('starts a task after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  enqueueTask(async () => {
    await Promise.resolve();
    events.push('first finished');
  });
  await enqueueTask(() => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

it('rejects only the task that failed', async () => {
  const enqueueTask = createTaskQueue();
  const error = new Error('The first task failed');

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(error)),
    enqueueTask(() => 'second result'),
  ]);

  expect(results).toMatchObject([{reason: error}, {value: 'second result'}]);
});
