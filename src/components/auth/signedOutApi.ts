import { useQuery } from '@tanstack/react-query';
import { accountCalls } from '@/domain/api/accounts';
import { createApi, type Api } from '@/src/lib/api/client';
import { ApiProblem, isProblem } from '@/src/lib/api/problem';
import { adviceOnUnreachable, FIXED_SERVER_URL, serverAddressField } from '@/src/lib/serverAddress';
import { usePreferences } from '@/src/stores/preferences';

/** Calls to a server that nobody is signed in to yet. */
export function signedOutApi(serverUrl: string): Api {
  const api = createApi(serverUrl);
  return (...call) =>
    api(...call).catch((error: unknown) => {
      if (!isProblem(error, 'unreachable', 'timeout')) throw error;
      const advice = FIXED_SERVER_URL ? '' : `. ${adviceOnUnreachable(serverUrl)}`;
      throw new ApiProblem(error.kind, `Connect to sign in${advice}`);
    });
}

/** The server that a form starts with: on a phone, the last one typed. */
export const useServerAddress = (): string =>
  usePreferences(({ serverUrl }) => FIXED_SERVER_URL ?? serverUrl);

/** Whether that server can mail a sign-in link. Undefined until it has said. */
export function useMailsLinks(): boolean | undefined {
  const { data: serverUrl = '' } = serverAddressField.safeParse(useServerAddress());
  return useQuery({
    queryKey: [accountCalls.signInOptions.path, serverUrl],
    queryFn: ({ signal }) => createApi(serverUrl)(accountCalls.signInOptions, {}, signal),
    enabled: serverUrl !== '',
    refetchInterval: ({ state }) => (state.data ? false : 10_000),
  }).data?.mailsLinks;
}
