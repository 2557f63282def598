import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFailure } from '../../api/errors';
import { useExitVisitorScreen } from '../../hooks/visitors/useExitVisitorScreen';
import { EmptyState, type QueryState, QueryView, Screen, ScreenHeader } from '../ui';

/** The loading, offline or error state of a visitor screen. */
export function VisitorPendingScreen({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const exitScreen = useExitVisitorScreen();

  function renderState() {
    switch (getFailure(query.error).code) {
      case 'module_disabled':
        return (
          <EmptyState
            illustration="calendar"
            title={t('errors.module_disabled')}
            message={t('visitors.moduleDisabled')}
          />
        );
      case 'booking_code_not_recognized':
        return (
          <EmptyState
            illustration="help-circle"
            title={t('errors.code_not_recognized')}
            message={getErrorMessage(query.error)}
          />
        );
      case 'booking_link_not_recognized':
        return (
          <EmptyState
            illustration="help-circle"
            title={t('visitors.unrecognizedTitle')}
            message={getErrorMessage(query.error)}
          />
        );
      default:
        return <QueryView query={query}>{() => null}</QueryView>;
    }
  }

  return <Screen header={<ScreenHeader onBack={exitScreen} />}>{renderState()}</Screen>;
}
