import { useTranslation } from 'react-i18next';
import type { Stamp } from '../../domain/stamp';
import { formatVisit } from '../../i18n/formatDate';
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
        date: formatVisit(t, stamp),
      })}
      confirmLabel={t('common.delete')}
      {...actions}
    />
  );
}
