import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { CenteredScreen } from '../ui/centered-screen';
import { EmptyState } from '../ui/empty-state';

interface RetryScreenProps {
  cause: 'openFailed' | 'error';
  onRetry: () => void;
}

export function RetryScreen({ cause, onRetry }: RetryScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon={RotateCcw}
        title={t(`app.${cause}Title`)}
        message={t(`app.${cause}Message`)}
      >
        <Button label={t('app.retry')} onPress={onRetry} />
      </EmptyState>
    </CenteredScreen>
  );
}
