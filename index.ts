import { registerApp } from '@/app/registerApp';
import { getAppEnvironment } from '@/config/environment';
import { createDeviceConnection, createProductionServices } from '@/services/productionServices';

const { firebase, ...settings } = getAppEnvironment();

registerApp(createProductionServices(createDeviceConnection(firebase), settings));
