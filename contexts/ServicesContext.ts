import type { ServiceContext } from '@/services/serviceContext';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<ServiceContext>('ServicesContext');
