import { use } from 'react';

import { ServicesContext, type AppServices } from '@/services/appServices';

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
