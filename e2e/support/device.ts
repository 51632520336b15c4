import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { findChromium } from '../../scripts/findChromium';

export interface DeviceOptions extends BrowserContextOptions {
  /** A WAV file, played in a loop from the moment that the microphone opens. */
  microphone?: string;
  /** A Y4M file. */
  camera?: string;
  /** Refuses the microphone and the camera. */
  deny?: boolean;
}

/** A phone-sized page in a browser of its own, not yet at any address. */
export async function launchDevice(options: DeviceOptions = {}): Promise<{ browser: Browser; page: Page }> {
  const { microphone, camera, deny, ...context } = options;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--use-fake-ui-for-media-stream${deny ? '=deny' : ''}`,
      ...(microphone ? [`--use-file-for-fake-audio-capture=${microphone}`] : []),
      ...(camera ? [`--use-file-for-fake-video-capture=${camera}`] : []),
    ],
  });
  const phone = {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    hasTouch: true,
  } as const;
  // A service worker would hide requests from `route`, so only the tests of it allow one.
  const page = await (await browser.newContext({ ...phone, serviceWorkers: 'block', ...context })).newPage();
  return { browser, page };
}
