import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextField } from '../../../components/TextField';
import { MAX_NICKNAME_LENGTH } from '../../../constants/limits';
import { useAppDispatch } from '../../../hooks/useRedux';
import { renameDevice } from '../../../services/devices/renameDevice';
import type { Device } from '../../../types/devices';

export const RenameDialog = ({ device, onClose }: { device: Device; onClose: () => void }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [nickname, setNickname] = useState(device.nickname ?? '');

  const saveNickname = async () => {
    await dispatch(renameDevice(device.id, nickname));
    onClose();
  };

  return (
    <Dialog
      title={t('deviceHub.renameTitle')}
      confirm={{ label: t('common.save'), onPress: saveNickname }}
      onCancel={onClose}
    >
      <SectionLabel title={t('deviceHub.nameLabel')} />
      <TextField
        label={t('deviceHub.nameLabel')}
        placeholder={t('deviceHub.namePlaceholder')}
        value={nickname}
        onChangeText={setNickname}
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
      />
    </Dialog>
  );
};
