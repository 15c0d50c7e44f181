import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';

/** While `isEnabled`, asks before the screen closes by the back button or a gesture. */
export const DiscardGuard = ({ isEnabled }: { isEnabled: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  const discardDraft = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      title={t('support.discardTitle')}
      message={t('support.discardMessage')}
      confirm={{ label: t('support.discard'), variant: 'danger', onPress: discardDraft }}
      cancelLabel={t('support.keepEditing')}
      onCancel={() => setBlockedAction(null)}
    />
  );
};
