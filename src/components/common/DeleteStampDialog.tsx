import { useTranslation } from 'react-i18next';
import type { Stamp } from '../../domain/stamp';
import { formatDate } from '../../i18n/formatDate';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  stamp: Stamp;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteStampDialog({ stamp, ...actions }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('stamps.deleteTitle')}
      detail={t('stamps.deleteDetail', {
        date: formatDate(t, stamp.visitDate),
      })}
      confirmLabel={t('common.delete')}
      {...actions}
    />
  );
}
