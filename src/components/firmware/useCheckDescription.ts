import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../context/DateFormatterContext';
import { useAppSelector } from '../../hooks/useRedux';
import { selectManifestCheckedAt } from '../../redux/firmwareSelectors';
import { selectIsCheckingManifest, selectManifestCheckFailure } from '../../redux/firmwareSlice';

/** When the manifest was last checked, or that it never was. */
export function useCheckDescription(): string {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useDateFormatter();
  const checkedAt = useAppSelector(selectManifestCheckedAt);
  const hasFailed = useAppSelector(selectManifestCheckFailure) !== null;

  if (useAppSelector(selectIsCheckingManifest)) {
    return t('firmware.check.checking');
  }
  if (!checkedAt) {
    return t('firmware.check.never');
  }
  const time = formatInlineDateTime(checkedAt);
  return t(hasFailed ? 'firmware.check.lastCheckedAt' : 'firmware.check.checkedAt', { time });
}
