import {useState} from 'react';
import {useStore} from './app_context';

/** Returns the `refreshing` and `onRefresh` props of a list that syncs when it is pulled. */
export function useSyncRefresh() {
  const store = useStore();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await store.refreshFromServer();
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
