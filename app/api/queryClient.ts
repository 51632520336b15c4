import { focusManager, QueryClient } from '@tanstack/react-query';
import { onForeground } from '@/services/activity';
import { ApiError } from './http';

focusManager.setEventListener((focused) => onForeground(() => focused()));

// The server may be on this very machine, so calls are tried even where the device says that it is offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (tries, error) => tries < 2 && error instanceof ApiError && error.passing,
    },
    mutations: { networkMode: 'always' },
  },
});
