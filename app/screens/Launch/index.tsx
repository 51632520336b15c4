import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Button, FONT_FILES, ScreenFrame } from '@/design-system';
import { becomeSoleWriter } from '@/services/soleWriter';
import { loadForLaunch } from '@/stores/launch';
import { CouldNotOpen, Rescue } from './Rescue';

type Stage =
  { name: 'opening' | 'open' } | { name: 'elsewhere'; takeOver: () => void } | { name: 'failed'; error: unknown };

function launch(show: (stage: Stage) => void): void {
  // The app is still usable in the system's typeface.
  const fonts = loadAsync(FONT_FILES).catch(() => undefined);
  const soleWriter = becomeSoleWriter((takeOver) => show({ name: 'elsewhere', takeOver }));
  Promise.all([fonts, soleWriter.then(loadForLaunch)]).then(
    () => show({ name: 'open' }),
    (error: unknown) => show({ name: 'failed', error }),
  );
}

/** Shows its children once the stored records are in memory. */
export function Launch({ children }: { children: ReactNode }): ReactElement | null {
  const [stage, setStage] = useState<Stage>({ name: 'opening' });
  useEffect(() => launch(setStage), []);
  useEffect(() => {
    if (stage.name !== 'opening') hide();
  }, [stage]);

  switch (stage.name) {
    case 'opening':
      return null;
    case 'open':
      return <Rescue>{children}</Rescue>;
    case 'elsewhere':
      return (
        <ScreenFrame
          root
          title="Open in another tab"
          intro="The app works in one tab at a time, so that nothing is saved over. Close the other tab, or carry on here."
          footer={<Button label="Use here" onPress={stage.takeOver} />}
        />
      );
    case 'failed':
      return <CouldNotOpen error={stage.error} />;
  }
}
