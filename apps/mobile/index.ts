import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createHttpClient } from './src/core/api/http-client';
import { apiUrl } from './src/core/config/api-url';
import { appInfo } from './src/core/config/app-info';
import { deviceModel } from './src/core/device/model';
import { newId } from './src/core/ids';
import { tokenSource } from './src/features/session/infrastructure/tokens';
import { startApp } from './src/start';

const app = { ...appInfo, model: deviceModel };
startApp(createHttpClient({ baseUrl: apiUrl, app, tokens: tokenSource, newId }));
registerRootComponent(App);
