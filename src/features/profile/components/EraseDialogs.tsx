import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';

interface Props {
  onErase: () => void;
  onCancel: () => void;
}

/** Asks twice, in one dialog that changes its words. */
export function EraseDialogs({ onErase, onCancel }: Props) {
  const { t } = useTranslation();
  const [again, setAgain] = useState(false);
  return (
    <ConfirmDialog
      title={t(again ? 'profile.eraseAgainTitle' : 'profile.eraseTitle')}
      detail={t(again ? 'profile.eraseAgainDetail' : 'profile.eraseDetail')}
      confirmLabel={t(again ? 'profile.eraseConfirm' : 'profile.eraseContinue')}
      cancelFirst={again}
      onConfirm={again ? onErase : () => setAgain(true)}
      onCancel={onCancel}
    />
  );
}
