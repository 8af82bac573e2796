import { z } from 'zod';

import { createDecimalInputSchema, formatHundredths } from './decimalInput';
import { createRateInputSchema } from './money';
import { type Project, projectSchema } from './project';
import { type Settings, settingsSchema } from './settings';

/** The fields of a project that `saveProject` writes. A status change has its own services. */
export type ProjectDetails = Pick<
  Project,
  'name' | 'color' | 'hourlyRateMinor' | 'monthlyBudgetMinutes'
>;

export interface ProjectFormValues {
  name: string;
  color: string;
  hourlyRate: string;
  monthlyBudgetHours: string;
  status: Project['status'];
  defaultHourlyRate: string;
  currency: string;
}

export interface ProjectFormOutput {
  details: ProjectDetails;
  status: Project['status'];
  /** Only the first project's form shows these. */
  settings: Pick<Settings, 'defaultHourlyRateMinor' | 'currency'>;
}

const MINUTES_PER_HUNDREDTH_HOUR = 0.6;

export function createProjectFormSchema(
  decimalSeparator: string,
): z.ZodType<ProjectFormOutput, ProjectFormValues> {
  return z
    .object({
      name: projectSchema.shape.name,
      color: projectSchema.shape.color,
      hourlyRate: createRateInputSchema(decimalSeparator),
      monthlyBudgetHours: createDecimalInputSchema(decimalSeparator)
        .transform((hundredths) =>
          hundredths === null ? null : Math.round(hundredths * MINUTES_PER_HUNDREDTH_HOUR),
        )
        .pipe(projectSchema.shape.monthlyBudgetMinutes),
      status: projectSchema.shape.status,
      defaultHourlyRate: createRateInputSchema(decimalSeparator),
      currency: settingsSchema.shape.currency,
    })
    .transform((values) => ({
      details: {
        name: values.name,
        color: values.color,
        hourlyRateMinor: values.hourlyRate,
        monthlyBudgetMinutes: values.monthlyBudgetHours,
      },
      status: values.status,
      settings: {
        defaultHourlyRateMinor: values.defaultHourlyRate ?? 0,
        currency: values.currency,
      },
    }));
}

/** Returns the text of the default rate's field, which is blank until a rate is set. */
export function formatDefaultRateInput(settings: Settings, decimalSeparator: string): string {
  const rateMinor = settings.defaultHourlyRateMinor;
  return rateMinor === 0 ? '' : formatHundredths(rateMinor, decimalSeparator);
}

export function createProjectFormValues(
  {
    name,
    color,
    hourlyRateMinor,
    monthlyBudgetMinutes,
    status,
  }: ProjectDetails & Pick<Project, 'status'>,
  settings: Settings,
  decimalSeparator: string,
): ProjectFormValues {
  const formatInput = (hundredths: number): string =>
    formatHundredths(Math.round(hundredths), decimalSeparator);
  return {
    name,
    color,
    hourlyRate: hourlyRateMinor === null ? '' : formatInput(hourlyRateMinor),
    monthlyBudgetHours:
      monthlyBudgetMinutes === null
        ? ''
        : formatInput(monthlyBudgetMinutes / MINUTES_PER_HUNDREDTH_HOUR),
    status,
    defaultHourlyRate: formatDefaultRateInput(settings, decimalSeparator),
    currency: settings.currency,
  };
}
