import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { usePalette } from '../../theme/ThemeProvider';

export const Chevron = memo(() => (
  <ChevronRight
    size={20}
    strokeWidth={1.8}
    color={usePalette().textSecondary}
  />
));
