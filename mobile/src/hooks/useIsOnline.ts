import { selectIsOnline } from '@spokeway/core/api/deviceSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
