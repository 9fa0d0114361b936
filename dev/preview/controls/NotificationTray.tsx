import type { ReactElement } from 'react';
import type { PreviewDevice } from '../createPreviewDevice';

/** What the phone would show outside the app: notifications, shares and opened links. */
export function NotificationTray({ device }: { device: PreviewDevice }): ReactElement {
  const recording = device.recordingNotification.getContent();
  const { sharedFiles, sharedLinks, openedUrls } = device.dialogs;
  return (
    <fieldset>
      <legend>Outside the app</legend>
      {recording && (
        <button onClick={() => device.recordingNotification.pressAction(recording.action)}>
          {recording.title}: {recording.body} ({recording.action})
        </button>
      )}
      {device.push.shownMessages.map((message, index) => (
        <button key={index} onClick={() => device.push.pressMessage(message)}>
          {message.title}: {message.body}
        </button>
      ))}
      {sharedFiles.map(({ name, mimeType, content }, index) => (
        <a key={index} download={name} href={`data:${mimeType},${encodeURIComponent(content)}`}>
          {name}
        </a>
      ))}
      {[...sharedLinks.map(link => link.url), ...openedUrls].map((url, index) => (
        <p key={index}>{url}</p>
      ))}
    </fieldset>
  );
}
