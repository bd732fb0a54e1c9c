import type { Mailer } from '../../apps/server/src/features/auth/mailer.ts';

/** Prints each code as one JSON line, whatever the log level. */
export const devMailer: Mailer = {
  sendCode({ purpose, code, phone, email }) {
    console.log(
      JSON.stringify(
        purpose === 'sign_in' ? { phone, email, signInCode: code } : { email, confirmationCode: code },
      ),
    );
    return Promise.resolve();
  },
};
