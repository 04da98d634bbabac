import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { SIGN_IN_CODE } from '@/domain/account/sign-in-code';
import { useServices } from '../core/use-services';
import { createCodeRedeemer, requestSignInCode } from './sign-in';

export interface CodeRequest {
  email: string;
  /** Epoch milliseconds on the device clock. */
  sentAt: number;
}

export function useRequestSignInCode(): UseMutationResult<CodeRequest, Error, string> {
  const services = useServices();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (email: string) => {
      await requestSignInCode(services, email);
      return { email, sentAt: services.clock.now() };
    },
  });
}

export function useSignInWithCode(email: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  const [redeemCode] = useState(() => createCodeRedeemer(services, email));
  return useMutation({ meta: { showsOwnError: true }, mutationFn: redeemCode });
}

/** Counts down to 0, at which the server sends another code. */
export function useResendDelaySeconds({ sentAt }: CodeRequest): number {
  const { clock } = useServices();
  const [now, setNow] = useState(sentAt);
  const remainingMs = Math.max(0, sentAt + SIGN_IN_CODE.resendCooldownMs - now);
  const isCounting = remainingMs > 0;
  useEffect(() => {
    if (isCounting) {
      const timer = setInterval(() => setNow(clock.now()), millisecondsInSecond);
      return () => clearInterval(timer);
    }
  }, [clock, isCounting]);
  return Math.ceil(remainingMs / millisecondsInSecond);
}
