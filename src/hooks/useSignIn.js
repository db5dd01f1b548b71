import { useMutation } from '@tanstack/react-query';
import { useServices } from '../app/contexts/ServicesContext';

const RESEND_INTERVAL_SECONDS = 30;

const getTimeAfter = seconds => Date.now() + seconds * 1000;

/**
 * A mutation that takes an e-mail address and resolves to `{isSent, resendTime}`. A throttled
 * resend is not an error, since the code that was sent before it can still be entered.
 */
export const useRequestCode = () => {
  const { api } = useServices();
  return useMutation({
    mutationFn: async email => {
      try {
        await api.auth.requestCode(email);
        return {
          isSent: true,
          resendTime: getTimeAfter(RESEND_INTERVAL_SECONDS),
        };
      } catch (error) {
        if (error.code !== 'resend_throttled') {
          throw error;
        }
        return {
          isSent: false,
          resendTime: getTimeAfter(error.retryAfterSeconds),
        };
      }
    },
  });
};

/** A mutation that takes a code and signs `email` in. */
export const useVerifyCode = email => {
  const { session } = useServices();
  return useMutation({ mutationFn: code => session.signIn(email, code) });
};
