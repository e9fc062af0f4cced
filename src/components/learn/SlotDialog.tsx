import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SLOT_NAME_LENGTH } from '../../constants/limits';
import type { PracticeSlot } from '../../services/database/slots';
import { reportSaveFailure } from '../../services/notify';
import { deleteSlot, renameSlot } from '../../stores/slots';
import { RenameDialog } from '../RenameDialog';

export function SlotDialog({ slot, onClose }: { slot: PracticeSlot; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <RenameDialog
      title={t('learn.slots.edit')}
      name={slot.name}
      maxLength={MAX_SLOT_NAME_LENGTH}
      onSave={name => renameSlot(slot, name).catch(reportSaveFailure)}
      onDelete={() => {
        onClose();
        deleteSlot(slot).catch(reportSaveFailure);
      }}
      onClose={onClose}
    />
  );
}
