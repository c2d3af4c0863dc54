import { registerApp } from '@/app/registerApp';
import { getAppEnvironment } from '@/config/environment';
import { createDeviceConnection, createProductionServices } from '@/services/productionServices';

registerApp(createProductionServices(createDeviceConnection(getAppEnvironment().firebase)));
