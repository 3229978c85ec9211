import { api } from '@spokeway/core/api/generated';
import { useAppSelector } from '@spokeway/core/store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(state => state[api.reducerPath].config.online);
}
