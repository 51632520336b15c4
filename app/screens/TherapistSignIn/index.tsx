import { useState, type ReactElement } from 'react';
import type { ZodType } from 'zod';
import { emailSchema, SIGN_IN_CODE, signInCodeSchema, type RequestCodeReply } from '@contract/auth';
import { requestSignInCode } from '@/api/auth';
import { Banner, Button, messageOf, ScreenFrame, showToast, TextField, useGuardedPress } from '@/design-system';
import type { TherapistScreenProps } from '@/navigators/stacks/TherapistStack/types';
import { role } from '@/stores/preferences';
import { refreshShelves, signedIn, signIn } from '@/stores/therapist';

function read(schema: ZodType<string>, typed: string): string {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new Error(error.issues[0]?.message);
  return data;
}

const WHERE_THE_CODE_IS = {
  email: (email: string) => `We sent a code to ${email}.`,
  terminal: () => "This server sends no e-mail. The code is printed in the server's terminal.",
};

export function TherapistSignInScreen(props: TherapistScreenProps<'SignIn' | 'SignInAgain'>): ReactElement {
  const { navigation, route } = props;
  const again = route.name === 'SignInAgain';
  const [email, setEmail] = useState((again && signedIn.get()?.email) || '');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<RequestCodeReply & { to: string }>();
  const [errors, setErrors] = useState<{ email?: string; code?: string }>({});

  async function askForCode(): Promise<void> {
    try {
      const to = read(emailSchema, email);
      setSent({ ...(await requestSignInCode(to)), to });
      setCode('');
      setErrors({});
      if (sent) showToast('There is a new code. The earlier one no longer works.');
    } catch (error) {
      setErrors({ email: messageOf(error) });
    }
  }

  async function verify(to: string): Promise<void> {
    try {
      const before = signedIn.get()?.id;
      await signIn(to, read(signInCodeSchema, code));
      if (!again || signedIn.get()?.id !== before) return;
      void refreshShelves();
      navigation.goBack();
    } catch (error) {
      setErrors({ code: messageOf(error) });
    }
  }

  const submit = useGuardedPress(() => (sent ? verify(sent.to) : askForCode()));

  return (
    <ScreenFrame
      title="Therapist sign-in"
      intro={
        again
          ? 'Your work on this device is kept, and is sent once you have signed in.'
          : 'Sign in with a one-time code. Your first sign-in makes your account.'
      }
      onBack={again ? undefined : role.clear}
      footer={
        <Button
          label={submit.busy ? 'One moment…' : sent ? 'Sign in' : 'Send code'}
          aria-busy={submit.busy}
          onPress={submit.press}
        />
      }
    >
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        submitBehavior="submit"
        value={email}
        error={errors.email}
        onSubmitEditing={submit.press}
        onChangeText={(typed) => {
          setEmail(typed);
          setErrors({});
          if (emailSchema.safeParse(typed).data !== sent?.to) setSent(undefined);
        }}
      />
      {sent && (
        <>
          <Banner message={WHERE_THE_CODE_IS[sent.delivery](sent.to)} />
          <TextField
            autoFocus
            label="Code"
            hint={`It has ${SIGN_IN_CODE.digits} digits and works for ${SIGN_IN_CODE.minutes} minutes.`}
            inputMode="numeric"
            autoComplete="one-time-code"
            returnKeyType="done"
            submitBehavior="submit"
            value={code}
            error={errors.code}
            onSubmitEditing={submit.press}
            onChangeText={(typed) => {
              setCode(typed);
              setErrors({});
            }}
          />
          <Button look="plain" label="Send a new code" onPress={askForCode} />
        </>
      )}
    </ScreenFrame>
  );
}
