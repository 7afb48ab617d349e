import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SwipeToDelete } from '../../../components/common/SwipeToDelete';
import { Chevron } from '../../../components/ui/Chevron';
import { Row } from '../../../components/ui/Row';
import type { Stamp } from '../../../domain/stamp';
import { formatVisit } from '../../../i18n/formatDate';

interface Props {
  stamp: Stamp;
  onEdit: (stamp: Stamp) => void;
  onDelete: (stamp: Stamp) => void;
}

export const StampRow = memo(({ stamp, onEdit, onDelete }: Props) => {
  const { t } = useTranslation();
  const askToDelete = useCallback(() => onDelete(stamp), [onDelete, stamp]);
  return (
    <SwipeToDelete id={stamp.visitDate} onDelete={askToDelete}>
      {swiping => (
        <Row
          testID="stamp"
          title={formatVisit(t, stamp)}
          detail={stamp.note}
          trailing={<Chevron />}
          onPress={() => swiping || onEdit(stamp)}
          accessibilityHint={t('stamps.edit')}
          accessibilityActions={[{ name: 'delete', label: t('stamps.delete') }]}
          onAccessibilityAction={askToDelete}
        />
      )}
    </SwipeToDelete>
  );
});
