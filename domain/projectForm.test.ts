import { buildProject } from '@/test/builders';
import { US_LOCALE } from '@/test/fakes/locales';

import { createProjectFormSchema, createProjectFormValues } from './projectForm';
import { createDefaultSettings } from './settings';

const settings = createDefaultSettings(US_LOCALE);
const schema = createProjectFormSchema('.');

function parseDetails(values, project = buildProject()) {
  return schema.parse({ ...createProjectFormValues(project, settings, '.'), ...values }).details;
}

test('a blank hourly rate inherits the default', () => {
  expect(parseDetails({ hourlyRate: ' ' }).hourlyRateMinor).toBeNull();
});

test('an hourly rate of 0 is a rate', () => {
  expect(parseDetails({ hourlyRate: '0' }).hourlyRateMinor).toBe(0);
});

test('a budget in decimal hours is stored in minutes', () => {
  expect(parseDetails({ monthlyBudgetHours: '7,5' }).monthlyBudgetMinutes).toBe(450);
});

test.each([1, 20, 59, 61])(
  'an unedited budget of %i minutes keeps its value',
  (monthlyBudgetMinutes) => {
    expect(parseDetails({}, buildProject({ monthlyBudgetMinutes }))).toMatchObject({
      monthlyBudgetMinutes,
    });
  },
);
