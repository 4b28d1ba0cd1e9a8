import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {EmptyState} from './empty_state';

function RenderFailure({onReset}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="warning"
      title={t('failure.screenTitle')}
      message={t('failure.screenMessage')}>
      <ActionButton label={t('failure.backToLibrary')} onPress={onReset} />
    </EmptyState>
  );
}

// Resetting mounts the navigation again at the Library. The stores and the database are untouched.
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RenderFailure onReset={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
