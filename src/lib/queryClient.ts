import { QueryClient } from '@tanstack/react-query';

// Always try, and fail with a message: by default a call made offline would hang until netinfo agrees.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});
