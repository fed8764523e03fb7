import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from '../Device';

function readBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.lastIndexOf(',') + 1));
    };
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export async function shareFile(file: SharedFile): Promise<void> {
  // The library's Android file provider exposes only the cache directory.
  const directory = `${CachesDirectoryPath}/shared`;
  const path = `${directory}/${file.fileName}`;
  await mkdir(directory);
  await writeFile(path, await readBase64(file.content), 'base64');
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type: file.mimeType,
    failOnCancel: false,
  });
}
