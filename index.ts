import { registerApp } from '@/app/registerApp';
import { getAppEnvironment } from '@/config/environment';
import { createDeviceConnection, createProductionServices } from '@/services/productionServices';

const { firebase, sentryDsn } = getAppEnvironment();

registerApp(createProductionServices(createDeviceConnection(firebase), sentryDsn));
