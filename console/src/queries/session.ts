import { type loginRequestSchema, sessionSchema } from '@surimono/contracts/auth';
import { userSchema } from '@surimono/contracts/users';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { RequestError, requestJson, sendRequest } from '../api/httpClient';
import { useSessionToken } from '../hooks/useSessionToken';

export function useAccountQuery() {
  return useQuery({
    queryKey: ['account'],
    queryFn: () => requestJson('GET', '/account', userSchema),
    staleTime: 'static',
  });
}

export function useSignIn() {
  const [, setToken] = useSessionToken();
  return useMutation({
    async mutationFn(body: z.infer<typeof loginRequestSchema>) {
      const { token, user } = await requestJson('POST', '/auth/login', sessionSchema, { body });
      if (user.role !== 'staff') {
        await sendRequest('POST', '/auth/logout', { token });
        throw new RequestError({ code: 'forbidden', message: `role is ${user.role}, not staff` });
      }
      setToken(token);
    },
  });
}

export function useSignOut() {
  const [, setToken] = useSessionToken();
  return useMutation({
    mutationFn: () => sendRequest('POST', '/auth/logout').finally(() => setToken(null)),
  });
}
