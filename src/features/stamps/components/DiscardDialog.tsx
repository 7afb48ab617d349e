import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';

export function DiscardDialog(actions: {
  onConfirm: () => void;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('stamps.discardTitle')}
      detail={t('stamps.discardDetail')}
      confirmLabel={t('stamps.discard')}
      cancelLabel={t('stamps.keepEditing')}
      {...actions}
    />
  );
}
