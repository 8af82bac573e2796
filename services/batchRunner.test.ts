import { runInBatches } from './batchRunner';

const items = Array.from({ length: 2500 }, (_, index) => index);

test('runInBatches passes the batches in order', async () => {
  const processBatch = jest.fn();

  await runInBatches(items, processBatch);

  expect(processBatch.mock.calls).toEqual([
    [items.slice(0, 1000)],
    [items.slice(1000, 2000)],
    [items.slice(2000)],
  ]);
});

test('runInBatches reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await runInBatches(items, () => undefined, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test('runInBatches lets a timer run between batches', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await runInBatches(items, () => events.push('batch'));

  expect(events).toEqual(['batch', 'timer', 'batch', 'batch']);
});
