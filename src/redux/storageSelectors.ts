import { createSelector } from '@reduxjs/toolkit';
import { selectLogFiles } from './logSelectors';

export const selectUploadedLogFiles = createSelector([selectLogFiles], logFiles =>
  logFiles.filter(logFile => logFile.uploadState === 'uploaded'),
);
