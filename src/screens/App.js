import {useCallback, useEffect, useState} from 'react';
import {launchStore} from '../stores/launch_store';
import {LaunchFailure} from './LaunchFailure';
import {Main} from './Main';

// Android remounts the root component when it recreates the activity, while the JavaScript runtime
// continues. One store per services object keeps two stores from sharing a database.
const storePromises = new WeakMap();

function getStore(services) {
  if (!storePromises.has(services)) {
    storePromises.set(services, launchStore(services));
  }
  return storePromises.get(services);
}

export function App({services}) {
  const [{store, error}, setLaunchResult] = useState({});

  const launchApp = useCallback(async () => {
    try {
      setLaunchResult({store: await getStore(services)});
    } catch (launchError) {
      storePromises.delete(services);
      setLaunchResult({error: launchError});
    }
  }, [services]);

  useEffect(() => {
    launchApp();
  }, [launchApp]);

  if (error) {
    return (
      <LaunchFailure
        error={error}
        locale={services.locale}
        onRetry={launchApp}
      />
    );
  }
  return store ? <Main store={store} /> : null;
}
