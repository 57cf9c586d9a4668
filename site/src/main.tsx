import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './ui/site.css';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { queryClient } from './api/query-client';
import { Website } from './shell/Website';
import { cssVariables, theme } from './ui/theme';

const site = (
  <ModalsProvider>
    <Notifications />
    <Website />
  </ModalsProvider>
);
const router = createBrowserRouter([{ path: '*', element: site }], { basename: '/manage' });

createRoot(document.getElementById('root') as HTMLElement).render(
  <MantineProvider theme={theme} cssVariablesResolver={cssVariables} forceColorScheme="dark">
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>
  </MantineProvider>,
);
