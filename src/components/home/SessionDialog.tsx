import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { reportSaveFailure } from '../../services/notify';
import { deleteSession, updateSession } from '../../stores/sessions';
import type { Session } from '../../types/session';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { RenameDialog } from '../RenameDialog';

export interface SessionEdit {
  action: 'rename' | 'delete';
  session: Session;
}

/** Renames a session, or confirms its deletion. */
export function SessionDialog({
  action,
  session,
  onClose,
}: SessionEdit & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  if (action === 'rename') {
    return (
      <RenameDialog
        title={t('home.rename')}
        name={session.title}
        maxLength={MAX_TITLE_LENGTH}
        onSave={title => updateSession(session.id, { title })}
        onClose={onClose}
      />
    );
  }
  const confirm = () => {
    deleteSession(session.id).catch(reportSaveFailure);
    onClose();
  };
  return (
    <Dialog
      title={t('home.deleteTitle')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('common.delete'), look: 'danger', onPress: confirm },
      ]}
    >
      <AppText color={colors.soft}>{t('home.deleteBody', { title: session.title })}</AppText>
    </Dialog>
  );
}
