import { launchAppWithStoredLogs } from '../../../test/support/uploads';
import { readLogPage } from './readLogPage';

async function openLog(content) {
  const app = await launchAppWithStoredLogs([{ content }]);
  const readPage = pageIndex => app.dispatch(readLogPage(app.logFiles[0].localPath, pageIndex));
  const readAllLines = async () => {
    const { pageCount } = await readPage(0);
    const pages = await Promise.all(
      Array.from({ length: pageCount }, (_, index) => readPage(index)),
    );
    return pages.flatMap(page => page.lines);
  };
  return { ...app, readAllLines, readPage };
}

describe('readLogPage', () => {
  it.each(['\n', '\r\n'])('keeps lines that end in %j whole across pages', async lineEnding => {
    const lines = Array.from(
      { length: 9_000 },
      (_, index) => `${index} ${'着陸🛬é'.repeat(index % 7)}`,
    );
    const { readAllLines } = await openLog(lines.join(lineEnding) + lineEnding);

    expect(await readAllLines()).toEqual(lines);
  });

  it('keeps characters whole in a line that is longer than a page', async () => {
    const line = 'é着🛬'.repeat(20_001);
    const { readAllLines } = await openLog(line);

    expect((await readAllLines()).join('')).toBe(line);
  });

  it('has a last page as full as the first', async () => {
    const { readPage } = await openLog('123456789\n'.repeat(3_201));

    expect((await readPage(1)).lines).toHaveLength(1_600);
  });

  it('reaches the end of 100 MB with one read of at most 40 kB', async () => {
    const { phone, readPage } = await openLog(Buffer.alloc(100_000_000, 'last line\n'));
    const { pageCount } = await readPage(0);

    const { lines } = await readPage(pageCount - 1);

    expect(lines.at(-1)).toBe('last line');
    expect(phone.operations.log.filter(({ name }) => name === 'fileSystem.read')).toHaveLength(2);
    expect(phone.disk.maxReadBytes).toBeLessThanOrEqual(40_000);
  });

  it.each([
    ['empty', ''],
    ['binary', Buffer.from([0, 1, 2, 200, 255, 65])],
  ])('recognizes a file that is %s', async (kind, content) => {
    const { readPage } = await openLog(content);

    expect(await readPage(0)).toEqual({ kind });
  });

  it('rejects a missing file with its cause', async () => {
    const { logFiles, phone, readPage } = await openLog('text');
    phone.deleteLocalFile(logFiles[0].localPath);

    await expect(readPage(0)).rejects.toMatchObject({ code: 'fileMissing' });
  });
});
