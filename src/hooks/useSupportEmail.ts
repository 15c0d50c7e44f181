import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';

/** Returns a function that opens an email to support, or copies the address if no app can. */
export function useSupportEmail(): (subject: string, body?: string) => Promise<void> {
  const { t } = useTranslation();
  const { appConfig, platformModules } = useDependencies();
  const showToast = useShowToast();

  return async (subject, body = '') => {
    const address = appConfig.supportEmail;
    // RFC 6068 requires CRLF line breaks in the body.
    const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
    const query = `subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
    try {
      await platformModules.linking.openURL(`mailto:${address}?${query}`);
    } catch {
      platformModules.clipboard.setString(address);
      showToast(t('common.noMailApp', { address }), 'danger');
    }
  };
}
