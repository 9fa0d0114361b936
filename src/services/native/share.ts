import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareService } from '../sharing';

/** Characters that are reserved in a file name or a URI. */
const RESERVED_CHARACTERS = /[/\\?#%:*|"<>]/g;

export const shareService: ShareService = {
  async shareLink({ title, message, url }) {
    await Share.open({ title, subject: title, message, url, failOnCancel: false });
  },
  async shareTextFile({ name, mimeType, content }) {
    // Android's file provider exposes only the cache. The file stays there after the sheet closes,
    // because the receiving app reads it later.
    const directoryPath = `${CachesDirectoryPath}/exports`;
    const filePath = `${directoryPath}/${name.replace(RESERVED_CHARACTERS, '-')}`;
    await mkdir(directoryPath);
    await writeFile(filePath, content, 'utf8');
    await Share.open({ url: encodeURI(`file://${filePath}`), type: mimeType, failOnCancel: false });
  },
};
