import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useDependencies().platformModules;
  const showToast = useShowToast();
  return text => {
    clipboard.setString(text);
    showToast(t('common.copied'));
  };
}
