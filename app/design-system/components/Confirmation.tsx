import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** The label of the button that agrees. */
  yes: string;
  no?: string;
  danger?: boolean;
}

const useQuestion = create<{ open?: Question & { answer: (agreed: boolean) => void } }>(() => ({}));

/** Asks in a sheet. `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestion.setState({ open: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function Confirmation(): ReactElement | null {
  const { open } = useQuestion();
  if (!open) return null;
  const { title, message, yes, no = 'Cancel', danger, answer } = open;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button look={danger ? 'danger' : 'primary'} label={yes} onPress={() => answer(true)} />
          <Button look="plain" label={no} onPress={() => answer(false)} />
        </>
      }
    >
      <Text tone="quiet">{message}</Text>
    </Sheet>
  );
}
