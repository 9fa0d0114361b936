export interface PickedPhoto {
  /** A temporary file, at most 1,600 px on its longest side. */
  uri: string;
  mimeType: string;
}

export interface PhotoPickerService {
  /** Returns at most maxCount photos, or none when the user cancels. */
  pickPhotos(source: 'library' | 'camera', maxCount: number): Promise<PickedPhoto[]>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface DocumentPickerService {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange(value: Date): void;
  /** Android's dialog closes itself and then calls this. The inline iOS picker never does. */
  onDismiss(): void;
}
