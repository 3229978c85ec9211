import { useAppSelector } from '@spokeway/core/store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(state => state.api.config.online);
}
