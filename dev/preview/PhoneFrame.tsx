import { type ReactElement, type SyntheticEvent, useState } from 'react';

import type { Preview } from './launchPreview';
import { DevPanel } from './panel/DevPanel';
import './phoneFrame.css';

const MAX_PHONE_WIDTH = 600;

export function needsPhoneFrame(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the page again in a frame, so that the app's window has the size of a phone. */
export function PhoneFrame(): ReactElement {
  const [frame, setFrame] = useState<{ preview: Preview; loadTimeMs: number } | null>(null);

  async function handleLoad(event: SyntheticEvent<HTMLIFrameElement>): Promise<void> {
    const preview = await event.currentTarget.contentWindow?.preview;
    setFrame(preview ? { preview, loadTimeMs: event.timeStamp } : null);
  }

  return (
    <main className='phone-frame'>
      <iframe title='Rodestein' src={window.location.href} onLoad={handleLoad} />
      {frame && <DevPanel key={frame.loadTimeMs} preview={frame.preview} isOpen />}
    </main>
  );
}
