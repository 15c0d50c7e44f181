import type { PlatformModules } from '../../../src/types/platformModules';
import { CACHES_DIRECTORY_PATH, getFile } from './fileSystem/opfs';
import { recordPlatformCall } from './platformCalls';
import { showSystemUi } from './systemUi';

const SHAREABLE_URL_PREFIX = `file://${CACHES_DIRECTORY_PATH}/`;

/** Android's FileProvider exposes only the cache directory. Both phones parse `url` as a URL. */
function getSharedFile(url: string): Promise<File> {
  if (!url.startsWith(SHAREABLE_URL_PREFIX)) {
    throw new Error(`url is "${url}", expected the prefix ${SHAREABLE_URL_PREFIX}`);
  }
  return getFile(decodeURIComponent(new URL(url).pathname));
}

function saveToDownloads(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

/** Resolves to false if the user cancels. */
function showShareSheet(fileNames: string[]): Promise<boolean> {
  return new Promise(resolve => {
    const removeSheet = showSystemUi(
      <dialog
        ref={dialog => dialog?.showModal()}
        className="share-sheet"
        aria-label="Share sheet"
        onClose={event => {
          resolve(event.currentTarget.returnValue === 'save');
          removeSheet();
        }}
      >
        <h2>Share</h2>
        <ul>
          {fileNames.map((fileName, index) => (
            <li key={index}>{fileName}</li>
          ))}
        </ul>
        <form method="dialog">
          <button value="save">Save to Downloads</button>
          <button value="cancel">Cancel</button>
        </form>
      </dialog>,
    );
  });
}

export const share: PlatformModules['share'] = {
  async open({ url, urls = url ? [url] : [], filenames, failOnCancel = true }) {
    if (filenames) {
      throw new Error('filenames is set, but Android appends it to the path of a file URL');
    }
    const files = await Promise.all(urls.map(getSharedFile));
    const fileNames = files.map(file => file.name);
    recordPlatformCall({ method: 'share.open', fileNames });

    if (await showShareSheet(fileNames)) {
      files.forEach(saveToDownloads);
      return { success: true, message: '' };
    }
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: '' };
  },
};
