import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createHttpClient } from './src/core/api/http-client';
import { apiUrl } from './src/core/config/api-url';
import { appInfo } from './src/core/config/app-info';
import { newId } from './src/core/ids';
import { tokenSource } from './src/features/session/infrastructure/tokens';
import { startApp } from './src/start';

startApp(createHttpClient({ baseUrl: apiUrl, app: appInfo, tokens: tokenSource, newId }));
registerRootComponent(App);
