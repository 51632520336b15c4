// A therapist's requests carry `Authorization: Bearer <token>`.
//   POST /auth/sign-out    ends this session (204)
//   DELETE /auth/account   deletes the account and everything in it (204)
import { z } from 'zod';
import { idSchema } from './ids';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

const EMAIL_HINT = 'Type an e-mail address, such as name@example.org.';
export const emailSchema = z.string().trim().toLowerCase().max(254, EMAIL_HINT).pipe(z.email(EMAIL_HINT));

export const signInCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), 'Type the six digits of the code.');

/** POST /auth/request-code */
export const requestCodeBodySchema = z.object({ email: emailSchema });
export type RequestCodeBody = z.infer<typeof requestCodeBodySchema>;
/** A server without SMTP prints the code in its terminal. */
export const requestCodeReplySchema = z.object({ delivery: z.enum(['email', 'terminal']) });
export type RequestCodeReply = z.infer<typeof requestCodeReplySchema>;

/** POST /auth/verify. The first sign-in creates the account. */
export const verifyBodySchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyBody = z.infer<typeof verifyBodySchema>;
export const verifyReplySchema = z.object({
  token: z.string(),
  therapist: z.object({ id: idSchema, email: z.string() }),
});
export type VerifyReply = z.infer<typeof verifyReplySchema>;
