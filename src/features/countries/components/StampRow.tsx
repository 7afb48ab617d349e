import type { TFunction } from 'i18next';
import { memo } from 'react';
import { Row } from '../../../components/ui/Row';
import type { Stamp } from '../../../domain/stamp';
import { formatVisit } from '../../../i18n/formatDate';

interface Props {
  stamp: Stamp;
  /** From the list, since a translation hook in every row is slow to mount. */
  t: TFunction;
  onEdit: (stamp: Stamp) => void;
  onDelete: (stamp: Stamp) => void;
}

export const StampRow = memo(({ stamp, t, onEdit, onDelete }: Props) => {
  return (
    <Row
      testID="stamp"
      title={formatVisit(t, stamp)}
      detail={stamp.note}
      chevron
      onPress={() => onEdit(stamp)}
      accessibilityHint={t('stamps.edit')}
      accessibilityActions={[{ name: 'delete', label: t('stamps.delete') }]}
      onAccessibilityAction={() => onDelete(stamp)}
    />
  );
});
