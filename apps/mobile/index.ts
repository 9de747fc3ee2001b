import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { installApi } from './src/core/api/api';
import { createHttpClient } from './src/core/api/http-client';
import { apiUrl } from './src/core/config/api-url';
import { appInfo } from './src/core/config/app-info';
import { newId } from './src/core/ids';
import { startCrashReports } from './src/features/crash/application/crash-reports';
import { tokenSource } from './src/features/session/infrastructure/tokens';

startCrashReports();
installApi(createHttpClient({ baseUrl: apiUrl, app: appInfo, tokens: tokenSource, newId }));
registerRootComponent(App);
