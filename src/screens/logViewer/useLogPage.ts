import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useRedux';
import { describeError } from '../../i18n/descriptions';
import { readLogPage, type LogPage } from '../../services/logViewer/readLogPage';

export interface PagePosition {
  pageIndex: number;
  /** The edge of the page to scroll to. */
  edge: 'start' | 'end';
}

export interface LoadedPage {
  content: LogPage | { kind: 'failed'; message: string };
  position: PagePosition;
  /** Changes with each read, also of the same page. */
  readCount: number;
}

/** Holds one page of a log. The previous page stays on screen until the next has been read. */
export function useLogPage(localPath: string) {
  const dispatch = useAppDispatch();
  const [position, showPosition] = useState<PagePosition>({ pageIndex: 0, edge: 'start' });
  const [page, setPage] = useState<LoadedPage | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(readLogPage(localPath, position.pageIndex))
      .catch(error => ({ kind: 'failed' as const, message: describeError(error) }))
      .then(content => {
        if (isCurrent) {
          setPage(previous => ({ content, position, readCount: (previous?.readCount ?? 0) + 1 }));
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, localPath, position]);

  return { page, showPosition, retryRead: () => showPosition({ ...position }) };
}
