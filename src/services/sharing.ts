import type { Coordinate } from '../utils/geometry';
import type { Unsubscribe } from './subscription';

/** The system's share sheet. Cancelling it is not an error. */
export interface ShareService {
  shareLink(link: { title: string; message: string; url: string }): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
}

export interface LinkService {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens the phone's own maps app. */
  openDirections(destination: Coordinate, label: string): Promise<void>;
}
