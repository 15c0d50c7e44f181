import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useShowToast } from '../../../context/ToastContext';
import { sumSizeBytes } from '../../../lib/collections';
import { formatSize } from '../../../lib/formatting';

interface StoredItem {
  id: string;
  sizeBytes: number;
}

interface RemovalRowProps {
  kind: 'logs' | 'packages';
  icon: IconName;
  items: StoredItem[];
  onRemove: (items: StoredItem[]) => Promise<void>;
}

const summarizeItems = (items: StoredItem[]) => ({
  count: items.length,
  size: formatSize(sumSizeBytes(items)),
});

/** Frees storage after a confirmation. */
export const RemovalRow = ({ kind, icon, items, onRemove }: RemovalRowProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // A copy, so that a log whose upload ends while the dialog is open is not removed unasked.
  const [pendingItems, setPendingItems] = useState<StoredItem[] | null>(null);

  const confirmRemoval = async (confirmedItems: StoredItem[]) => {
    await onRemove(confirmedItems);
    setPendingItems(null);
    showToast(t('settings.freed', summarizeItems(confirmedItems)));
  };

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`settings.removals.${kind}.label`)}
        subtitle={
          items.length > 0
            ? t(`settings.removals.${kind}.summary`, summarizeItems(items))
            : t('settings.nothingToRemove')
        }
        isDisabled={items.length === 0}
        onPress={() => setPendingItems(items)}
      />
      {pendingItems && (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title={t(`settings.removals.${kind}.title`, summarizeItems(pendingItems))}
          message={t(`settings.removals.${kind}.message`, summarizeItems(pendingItems))}
          confirm={{
            label: t('settings.remove'),
            variant: 'danger',
            onPress: () => confirmRemoval(pendingItems),
          }}
          onCancel={() => setPendingItems(null)}
        />
      )}
    </>
  );
};
