import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { getDeviceName } from '../../../i18n/descriptions';
import type { Device } from '../../../types/devices';
import { ForgetDialog } from './ForgetDialog';
import { RenameDialog } from './RenameDialog';

export const DeviceMenu = ({ device }: { device: Device }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [dialog, setDialog] = useState<'rename' | 'forget' | null>(null);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  const openDialog = (name: typeof dialog) => {
    closeSheet();
    setDialog(name);
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('deviceHub.menu')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={getDeviceName(device)} isOpen={isSheetOpen} onClose={closeSheet}>
        <ListRow
          icon="create-outline"
          title={t('deviceHub.rename')}
          subtitle={t('deviceHub.renameSubtitle')}
          onPress={() => openDialog('rename')}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deviceHub.forget')}
          subtitle={t('deviceHub.forgetSubtitle')}
          onPress={() => openDialog('forget')}
        />
      </Sheet>
      {dialog === 'rename' && <RenameDialog device={device} onClose={() => setDialog(null)} />}
      {dialog === 'forget' && <ForgetDialog device={device} onClose={() => setDialog(null)} />}
    </>
  );
};
