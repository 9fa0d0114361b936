import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { PreviewDevice } from '../createPreviewDevice';
import { DeviceControls } from './DeviceControls';
import { NotificationTray } from './NotificationTray';
import { TrackControls } from './TrackControls';

const POLL_INTERVAL_MS = 250;

function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isLocked, setIsLocked] = useState(false);
  // A new object on each poll, because the fakes change in place and are replaced on a reload.
  const [{ device }, setSnapshot] = useState<{ device?: PreviewDevice }>({});

  useEffect(() => {
    const intervalId = setInterval(
      () => setSnapshot({ device: frameRef.current?.contentWindow?.device }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  function changeLock(shouldLock: boolean) {
    setIsLocked(shouldLock);
    device?.setLocked(shouldLock);
  }

  function forceQuit() {
    setIsLocked(false);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <div className="phone">
        <iframe ref={frameRef} title="Pramble" src={`phone.html${location.search}`} />
        {isLocked && <div className="lock-screen">Screen locked</div>}
      </div>
      <aside>
        <h1>Pramble preview</h1>
        {device && (
          <>
            <TrackControls device={device} />
            <DeviceControls
              device={device}
              isLocked={isLocked}
              onLockChange={changeLock}
              onForceQuit={forceQuit}
            />
            <NotificationTray device={device} />
          </>
        )}
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage />);
