import {QueryClientProvider} from '@tanstack/react-query';
import {useStore} from '../hooks/store_context';

export function QueryProvider({children}) {
  const {classrooms} = useStore();
  return (
    <QueryClientProvider client={classrooms.query_client}>
      {children}
    </QueryClientProvider>
  );
}
