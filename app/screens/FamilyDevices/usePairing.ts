import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { messageOf } from '@/design-system';
import type { PairingStep } from '@/domain/family';
import { beginPairing, type Pairing } from '@/stores/family/pairing';

export interface ShownStep {
  step: PairingStep;
  shownAt: number;
  confirmed?: boolean;
}

interface PairingControls {
  shown?: ShownStep;
  /** Why the last pairing ended without a link. */
  failure?: string;
  /** Joins with a code, or hosts without one. It settles when the first step shows, or cannot. */
  begin: (code?: string) => Promise<void>;
  confirm: () => void;
  giveUp: (failure?: string) => void;
}

/** One pairing at a time, which ends when the screen is left. */
export function usePairing(): PairingControls {
  const [state, setState] = useState<Pick<PairingControls, 'shown' | 'failure'>>({});
  const current = useRef<Pairing>(undefined);

  const giveUp = useCallback((failure?: string) => {
    current.current?.giveUp();
    current.current = undefined;
    setState({ failure });
  }, []);
  useFocusEffect(useCallback(() => () => giveUp(), [giveUp]));

  const begin: PairingControls['begin'] = (code) =>
    new Promise((started, refused) => {
      giveUp();
      let hasShown = false;
      const pairing = beginPairing(code, (step) => {
        hasShown = true;
        if (current.current === pairing) setState({ shown: { step, shownAt: Date.now() } });
        started();
      });
      current.current = pairing;
      pairing.linked.then(
        () => {
          if (current.current === pairing) setState({});
        },
        (error: unknown) => {
          if (current.current !== pairing) started();
          else if (hasShown) setState({ failure: messageOf(error) });
          else refused(error);
        },
      );
    });

  function confirm(): void {
    current.current?.confirm();
    setState(({ shown }) => ({ shown: shown && { ...shown, confirmed: true } }));
  }

  return { ...state, begin, confirm, giveUp };
}
