import { buildProject, buildTransaction } from '@/test/builders';
import { GERMAN_LOCALE, US_LOCALE } from '@/test/fakes/locales';
import { readAllocatedAmounts } from '@/test/moneyRecords';
import { createTestContext } from '@/test/testContext';

async function loadStoredText(storedText) {
  const { keyValueStore, settingsStore } = await createTestContext();
  keyValueStore.items.set('settings', storedText);
  await settingsStore.loadSettings();
  return settingsStore.getSettings();
}

test('the first launch takes the currency and the week start from the device', async () => {
  const { settingsStore } = await createTestContext({ locale: GERMAN_LOCALE });

  expect(settingsStore.getSettings()).toMatchObject({
    currency: 'EUR',
    weekStart: 1,
    defaultHourlyRateMinor: 0,
  });
});

test('a device without a currency gets USD', async () => {
  const { settingsStore } = await createTestContext({
    locale: { ...US_LOCALE, currencyCode: null },
  });

  expect(settingsStore.getSettings().currency).toBe('USD');
});

test('an invalid stored field takes its default without affecting the others', async () => {
  const settings = await loadStoredText('{"currency":"JPY","weekStart":9}');

  expect(settings).toMatchObject({ currency: 'JPY', weekStart: 0 });
});

test('stored text that is not JSON gives the defaults', async () => {
  expect(await loadStoredText('{"currency":')).toMatchObject({ currency: 'USD' });
});

test('a failed write leaves the settings unchanged', async () => {
  const { keyValueStore, settingsStore } = await createTestContext();
  keyValueStore.shouldFailWrites = true;

  await expect(settingsStore.updateSettings({ currency: 'EUR' })).rejects.toThrow('Injected');

  expect(settingsStore.getSettings().currency).toBe('USD');
});

test('concurrent updates are both stored', async () => {
  const { settingsStore } = await createTestContext();

  await Promise.all([
    settingsStore.updateSettings({ currency: 'EUR' }),
    settingsStore.updateSettings({ weekStart: 3 }),
  ]);
  await settingsStore.loadSettings();

  expect(settingsStore.getSettings()).toMatchObject({ currency: 'EUR', weekStart: 3 });
});

test('12.34 is unchanged after the currency changes from USD to JPY and back', async () => {
  const projects = [buildProject()];
  const transactions = [buildTransaction(projects, { amountMinor: 1234 })];
  const context = await createTestContext({ records: { projects, transactions } });

  await context.settingsStore.updateSettings({ currency: 'JPY' });
  await context.settingsStore.updateSettings({ currency: 'USD' });

  expect(await readAllocatedAmounts(context)).toEqual([1234]);
});
