import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function FirstStampPrompt({
  title,
  onBrowse,
}: {
  title: string;
  onBrowse: () => void;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Stamp}
      title={title}
      action={{ label: t('common.browseCountries'), onPress: onBrowse }}
    />
  );
}
