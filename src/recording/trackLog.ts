import type { FileService } from '../services/files';
import { formatLogLine, type LogEntry, parseTrackLog, type StartEntry } from './trackLogFormat';

export type TrackLogFiles = Pick<
  FileService,
  'appendText' | 'listDirectory' | 'readText' | 'remove'
>;

interface TrackLogOptions {
  files: TrackLogFiles;
  directory: string;
  onWriteResult(isSuccessful: boolean): void;
}

/** One walk's append-only file. Writes are serialised, and failed lines join the next write. */
export interface TrackLog {
  append(entry: LogEntry): void;
  flush(): Promise<void>;
  remove(): Promise<void>;
}

function openTrackLog(options: TrackLogOptions, fileName: string, firstSequence: number): TrackLog {
  const { files, directory, onWriteResult } = options;
  const path = `${directory}/${fileName}`;
  let nextSequence = firstSequence;
  let unwrittenText = '';
  let lastWrite = Promise.resolve();

  async function writePendingText() {
    const text = unwrittenText;
    if (text === '') {
      return;
    }
    try {
      await files.appendText(path, text);
      unwrittenText = unwrittenText.slice(text.length);
      onWriteResult(true);
    } catch {
      onWriteResult(false);
    }
  }

  function flush() {
    lastWrite = lastWrite.then(writePendingText);
    return lastWrite;
  }

  return {
    flush,
    append(entry) {
      unwrittenText += formatLogLine(entry, nextSequence);
      nextSequence += 1;
      void flush();
    },
    async remove() {
      unwrittenText = '';
      await lastWrite;
      await files.remove(path);
    },
  };
}

/** Each walk has its own file, so a new walk never overwrites a log that could not be read. */
export function createTrackLog(options: TrackLogOptions, start: StartEntry): TrackLog {
  const log = openTrackLog(options, `${start.startedAtMs}-${start.id}.jsonl`, 0);
  log.append(start);
  return log;
}

/** Opens the newest log of a supported version. Other files are left untouched. */
export async function restoreTrackLog(
  options: TrackLogOptions,
): Promise<{ log: TrackLog; start: StartEntry; entries: LogEntry[] } | null> {
  const fileNames = await options.files.listDirectory(options.directory);
  for (const fileName of [...fileNames].sort().reverse()) {
    const text = await options.files.readText(`${options.directory}/${fileName}`);
    const { entries, nextSequence } = parseTrackLog(text);
    const [start] = entries;
    if (start?.type === 'start') {
      return { log: openTrackLog(options, fileName, nextSequence), start, entries };
    }
  }
  return null;
}
