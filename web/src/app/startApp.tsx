import '@fontsource/comfortaa/700.css';
import '../styles/global.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider as StoreProvider } from 'react-redux';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { PersistGate } from 'redux-persist/integration/react';

import { installDesignTokens } from '../styles/designTokens';
import { createWebStore } from './createWebStore';
import { routes } from './routes';
import { type Services, ServicesContext } from './services';
import { SettingsProvider } from './SettingsProvider';

export function startApp(services: Services): void {
  installDesignTokens();
  const { store, persistor } = createWebStore();
  const router = createBrowserRouter(routes);

  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor}>
            <SettingsProvider>
              <RouterProvider router={router} />
            </SettingsProvider>
          </PersistGate>
        </StoreProvider>
      </ServicesContext>
    </StrictMode>,
  );
}
