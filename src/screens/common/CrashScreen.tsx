import type {FallbackProps} from 'react-error-boundary';
import {EmptyState, Page} from '../../components';
import {useWords} from '../../hooks/useWords';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useWords();
  return (
    <Page>
      <EmptyState
        drawing="cloud"
        title={t('common.crashed.title')}
        body={t('common.crashed.body')}
        action={{label: t('common.retry'), onPress: resetErrorBoundary}}
      />
    </Page>
  );
}
