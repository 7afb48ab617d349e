import { memo } from 'react';
import { useTranslation } from 'react-i18next';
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
  return (
    <Row
      testID="stamp"
      title={formatVisit(t, stamp)}
      detail={stamp.note}
      trailing={<Chevron />}
      onPress={() => onEdit(stamp)}
      accessibilityHint={t('stamps.edit')}
      accessibilityActions={[{ name: 'delete', label: t('stamps.delete') }]}
      onAccessibilityAction={() => onDelete(stamp)}
    />
  );
});
